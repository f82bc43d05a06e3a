/** The part of expo-file-system that the photo services use. A file's content is its URI. */

export const storedUris = new Set();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

const joinUris = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = joinUris(parts);
    this.name = this.uri.split('/').pop();
  }

  get exists() {
    return storedUris.has(this.uri);
  }

  delete() {
    if (!storedUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination) {
    this.delete();
    this.uri = destination.uri;
    storedUris.add(this.uri);
  }

  async base64() {
    return btoa(this.uri);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...storedUris].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}
