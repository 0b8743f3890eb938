import assert from "node:assert/strict";
import path from "node:path";

import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

import { ALLOWED_IOS_ENTITLEMENTS, ALLOWED_IOS_INFO_KEYS, IOS_APP_GROUP } from "./allowedCapabilities";
import { findFiles, readText } from "../files";

const APP_TARGET = "Moonwake";
const WIDGET_TARGET = "ExpoWidgetsTarget";
const CAPABILITY_KEY_PATTERN = /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$|^NSSupportsLiveActivities/;

type PrivacyManifest = {
  NSPrivacyTracking: boolean;
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
};

function checkWidgetTarget(projectDirectory: string): void {
  const { findNativeTargetByName, isTargetOfType, TargetType } = IOSConfig.Target;
  const [, target] = findNativeTargetByName(IOSConfig.XcodeUtils.getPbxproj(projectDirectory), WIDGET_TARGET);
  assert(isTargetOfType(target, TargetType.EXTENSION), `${WIDGET_TARGET} must be an app extension`);

  const widgetSource = readText(projectDirectory, "ios", WIDGET_TARGET, "SolunarWidget.swift");
  assert.match(widgetSource, /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
}

function checkEntitlements(iosDirectory: string, targetName: string): void {
  const entitlements = plist.parse(readText(iosDirectory, targetName, `${targetName}.entitlements`));
  assert.deepEqual({ ...entitlements }, ALLOWED_IOS_ENTITLEMENTS);

  const infoPlist = plist.parse(readText(iosDirectory, targetName, "Info.plist"));
  assert.equal(infoPlist.ExpoWidgetsAppGroupIdentifier, IOS_APP_GROUP);
}

function checkAppInfoPlist(iosDirectory: string): void {
  const infoPlist = plist.parse(readText(iosDirectory, APP_TARGET, "Info.plist"));
  const capabilityKeys = Object.keys(infoPlist).filter((key) => CAPABILITY_KEY_PATTERN.test(key));
  assert.deepEqual(capabilityKeys.sort(), [...ALLOWED_IOS_INFO_KEYS].sort());
  assert(IOSConfig.Scheme.hasScheme("moonwake", infoPlist), "Info.plist must declare the moonwake scheme");
}

/** iOS 27 terminates an app that is built with its SDK and has no scene manifest. */
function checkSceneLifecycle(iosDirectory: string): void {
  const { UIApplicationSceneManifest: manifest } = plist.parse(readText(iosDirectory, APP_TARGET, "Info.plist"));
  assert(manifest !== undefined, "Info.plist must contain UIApplicationSceneManifest");
  const [{ UISceneDelegateClassName: className }] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const sceneDelegateSource = findFiles("node_modules/expo/ios", "ExpoAppSceneDelegate.swift")
    .map((filePath) => readText(filePath))
    .join("\n");
  assert(sceneDelegateSource.includes(`@objc(${className})`), `Expo must define the scene delegate ${className}`);
  assert(
    sceneDelegateSource.includes("UIApplicationLaunchOptionsURLKey"),
    "The scene delegate must pass a cold-start URL to Linking.getInitialURL",
  );

  const appDelegateSource = readText(iosDirectory, APP_TARGET, "AppDelegate.swift");
  assert.match(appDelegateSource, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.match(appDelegateSource, /RCTLinkingManager\.application\(app, open: url/);
  assert.doesNotMatch(appDelegateSource, /startReactNative/, "Only the scene delegate may start React Native");
}

function checkPrivacyManifest(iosDirectory: string): void {
  const manifest: PrivacyManifest = plist.parse(readText(iosDirectory, APP_TARGET, "PrivacyInfo.xcprivacy"));
  assert.equal(manifest.NSPrivacyTracking, false, "NSPrivacyTracking must be false");

  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap((apiType) => apiType.NSPrivacyAccessedAPITypeReasons);
  assert(reasons.includes("1C8F.1"), "The privacy manifest must give reason 1C8F.1 for the app group's UserDefaults");
}

export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, "ios");
  checkWidgetTarget(projectDirectory);
  checkEntitlements(iosDirectory, APP_TARGET);
  checkEntitlements(iosDirectory, WIDGET_TARGET);
  checkAppInfoPlist(iosDirectory);
  checkSceneLifecycle(iosDirectory);
  checkPrivacyManifest(iosDirectory);
}
