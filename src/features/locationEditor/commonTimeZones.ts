/** The zones that people know by a name other than their city, in display order. `keywords` are further search terms. */
export const COMMON_TIME_ZONES: Record<string, { title: string; keywords: string }> = {
  "America/New_York": {
    title: "Eastern Time",
    keywords: "ET EST EDT USA Atlanta Boston Miami Carolina Florida Georgia Maine Maryland Ohio Pennsylvania Virginia",
  },
  "America/Chicago": {
    title: "Central Time",
    keywords:
      "CT CST CDT USA Dallas Houston Alabama Arkansas Illinois Iowa Louisiana Minnesota Mississippi Missouri Oklahoma Texas Wisconsin",
  },
  "America/Denver": { title: "Mountain Time", keywords: "MT MST MDT USA Colorado Montana New Mexico Utah Wyoming" },
  "America/Phoenix": { title: "Arizona Time", keywords: "Mountain MST USA" },
  "America/Los_Angeles": {
    title: "Pacific Time",
    keywords: "PT PST PDT USA San Francisco Seattle California Nevada Oregon Washington",
  },
  "America/Anchorage": { title: "Alaska Time", keywords: "AKST AKDT USA" },
  "Pacific/Honolulu": { title: "Hawaii Time", keywords: "HST USA" },
  "America/Halifax": { title: "Atlantic Time", keywords: "AST ADT Nova Scotia" },
  "America/St_Johns": { title: "Newfoundland Time", keywords: "NST NDT" },
  "Europe/London": { title: "UK Time", keywords: "GMT BST Greenwich British United Kingdom England Scotland Wales" },
  "Europe/Paris": { title: "Central European Time", keywords: "CET CEST" },
  "Europe/Athens": { title: "Eastern European Time", keywords: "EET EEST" },
  "Australia/Sydney": { title: "Australian Eastern Time", keywords: "AEST AEDT" },
  "Australia/Adelaide": { title: "Australian Central Time", keywords: "ACST ACDT" },
  "Australia/Perth": { title: "Australian Western Time", keywords: "AWST" },
  "Pacific/Auckland": { title: "New Zealand Time", keywords: "NZST NZDT Wellington" },
};
