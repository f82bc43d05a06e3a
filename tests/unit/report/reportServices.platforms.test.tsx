import { render, screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { createReportServices } from '@/src/services/printing/createReportServices';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-pdf-renderer', () =>
  jest.requireActual('react-native-pdf-renderer/dist/mock'),
);

// Follows the native modules: `copy` keeps the name in a directory and never overwrites.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    delete() {
      for (const uri of this.listUris()) mockFiles.delete(uri);
    }
  }
  class MockDirectory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
    list() {
      return this.listUris().map((uri) => new MockFile(uri));
    }
  }
  class MockFile extends Entry {
    get parentDirectory() {
      return new MockDirectory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
    write(bytes) {
      mockFiles.set(this.uri, bytes);
    }
    async copy(destination) {
      const { uri } =
        destination instanceof MockFile ? destination : new MockFile(destination, this.name);
      if (mockFiles.has(uri)) {
        throw Object.assign(new Error('Exists'), { code: 'ERR_DESTINATION_ALREADY_EXISTS' });
      }
      mockFiles.set(uri, mockFiles.get(this.uri));
    }
  }
  return { File: MockFile, Directory: MockDirectory, Paths: { cache: 'file:///cache' } };
});

const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
const EARLIER_BYTES = new Uint8Array([0]);
const PICKED_URI = Platform.select({ ios: 'file:///picked', android: 'content://tree/picked' });

const services = createReportServices();

beforeEach(() => {
  mockFiles.clear();
  printToFileAsync.mockImplementation(async () => {
    mockFiles.set('file:///cache/Print/1.pdf', PDF_BYTES);
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(PICKED_URI));
});

afterEach(() => jest.restoreAllMocks());

describe('printHtml', () => {
  test('prints A4 at a fixed text size', async () => {
    await services.printHtml('<p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('returns the bytes and deletes the printed file', async () => {
    expect(await services.printHtml('<p>')).toBe(PDF_BYTES);
    expect(mockFiles.size).toBe(0);
  });

  test('deletes a printed file that cannot be read', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('Out of memory'));

    await expect(services.printHtml('<p>')).rejects.toThrow('Out of memory');
    expect(mockFiles.size).toBe(0);
  });
});

describe('writePdf', () => {
  test('writes to the directory that the next launch deletes', async () => {
    const { uri } = await services.writePdf('run.pdf', PDF_BYTES);

    expect(uri).toMatch(/^file:\/\/\/cache\/exports\/[\d-]+\/run\.pdf$/);
    expect(mockFiles.get(uri)).toBe(PDF_BYTES);
  });

  test('leaves no partial file when storage is full', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially() {
      mockFiles.set(this.uri, PDF_BYTES.slice(0, 1));
      throw new Error('No space left on device');
    });

    await expect(services.writePdf('run.pdf', PDF_BYTES)).rejects.toThrow('No space');
    expect(mockFiles.size).toBe(0);
  });
});

describe('saveToFiles', () => {
  const saveReport = async () =>
    services.saveToFiles(await services.writePdf('run.pdf', PDF_BYTES));

  test('copies the file to the picked directory', async () => {
    expect(await saveReport()).toBe('saved');
    expect(mockFiles.get(`${PICKED_URI}/run.pdf`)).toBe(PDF_BYTES);
  });

  test('numbers the copy when the name is taken', async () => {
    mockFiles.set(`${PICKED_URI}/run.pdf`, EARLIER_BYTES);

    await saveReport();

    expect(mockFiles.get(`${PICKED_URI}/run.pdf`)).toBe(EARLIER_BYTES);
    expect(mockFiles.get(`${PICKED_URI}/run-2.pdf`)).toBe(PDF_BYTES);
  });

  test('numbers the copy when the listing does not reveal that the name is taken', async () => {
    mockFiles.set(`${PICKED_URI}/run.pdf`, EARLIER_BYTES);
    jest.spyOn(Directory.prototype, 'list').mockReturnValue([{ name: 'msf:1042' }]);

    await saveReport();

    expect(mockFiles.get(`${PICKED_URI}/run-2.pdf`)).toBe(PDF_BYTES);
  });

  test('reports a cancelled picker', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await saveReport()).toBe('cancelled');
  });

  test('rejects when the copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'));

    await expect(saveReport()).rejects.toThrow('No space');
  });
});

test('the viewer receives the file and the error handler', () => {
  const onError = jest.fn();

  render(<services.PdfViewer uri="file:///cache/run.pdf" onError={onError} />);

  expect(screen.UNSAFE_getByType(PdfRendererView).props).toMatchObject({
    source: 'file:///cache/run.pdf',
    onError,
  });
});
