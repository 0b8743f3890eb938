// A fake of the expo-file-system module. Its permissions follow FileSystemPath.kt in Expo Go, where only the project's
// own cache directory and content URIs are readable.

const CACHE_URI = "file:///cache/project";

export const entriesByUri = new Map();

export function addEntry(uri, content) {
  entriesByUri.set(uri, { content, modificationTime: Date.now() });
}

class FakePath {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").at(-1);
  }

  info() {
    return { modificationTime: entriesByUri.get(this.uri).modificationTime };
  }

  delete() {
    if (!entriesByUri.delete(this.uri)) throw new Error(`uri ${this.uri} does not exist`);
    for (const uri of entriesByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) entriesByUri.delete(uri);
    }
  }
}

export class File extends FakePath {
  write(text, { encoding = "utf8" } = {}) {
    addEntry(this.uri, Buffer.from(text, encoding));
  }

  async bytes() {
    const isReadable = this.uri.startsWith("content://") || this.uri.startsWith(CACHE_URI);
    if (!isReadable) throw new Error(`Missing READ permission for uri ${this.uri}`);
    return entriesByUri.get(this.uri).content;
  }
}

export class Directory extends FakePath {
  create() {
    addEntry(this.uri, null);
  }

  list() {
    const paths = [...entriesByUri.keys()].map((uri) => new FakePath(uri));
    return paths.filter(({ uri, name }) => uri === `${this.uri}/${name}`);
  }
}

export const Paths = { cache: new Directory(CACHE_URI) };
