// Stand-ins for the native modules. Everything above them, pell and the picker included, is the real code.
import { Component } from 'react';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const mockWebView = class extends Component {
  postMessage = jest.fn();
  requestFocus = jest.fn();
  render = () => null;
};
jest.mock('react-native-webview', () => ({ WebView: mockWebView }));

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class Entry {
    static pickDirectoryAsync = jest.fn();
    constructor(...parts) {
      this.uri = parts
        .map((part) => part.uri ?? part)
        .filter(Boolean)
        .join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new Entry(...this.uri.split('/').slice(0, -1));
    }
    get paths() {
      return [...disk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.paths.length > 0;
    }
    get size() {
      return disk.get(this.uri).length;
    }
    create = () => undefined;
    createFile = (name) => new Entry(this, name);
    list = () => [...new Set(this.paths.map((path) => path.slice(this.uri.length).split('/')[1]))].map(this.createFile);
    delete = () => this.paths.forEach((path) => disk.delete(path));
    write = async (text) => disk.set(this.uri, await text);
    text = async () => disk.get(this.uri);
    arrayBuffer = async () => new TextEncoder().encode(disk.get(this.uri)).buffer;
  }
  return {
    disk,
    File: Entry,
    Directory: Entry,
    Paths: { cache: new Entry('cache'), document: new Entry('documents') },
  };
});
