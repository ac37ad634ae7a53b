import { Asset } from 'expo-asset';

import { createDeviceMapAssets } from '../../../src/services/device/createDeviceMapAssets';

const mockCopyFile = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock('expo-file-system', () => {
  const joinUri = (parts: (string | { uri: string })[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('');
  return {
    Paths: { cache: { uri: 'file:///cache/' } },
    Directory: jest.fn((...parts) => ({ uri: `${joinUri(parts)}/`, create: jest.fn() })),
    File: jest.fn((...parts) => ({ uri: joinUri(parts), exists: true, md5: 'intact', copy: mockCopyFile })),
  };
});

const loadAsset = jest.mocked(Asset.loadAsync);

function buildAssets(asset: Partial<Asset> = {}) {
  return [{ localUri: 'file:///bundle/asset', hash: 'intact', ...asset } as Asset];
}

beforeEach(() => {
  loadAsset.mockResolvedValue(buildAssets());
  mockCopyFile.mockReset();
});

describe('createDeviceMapAssets', () => {
  it('returns file URLs', async () => {
    expect(await createDeviceMapAssets().prepareUrls()).toEqual({
      packUrl: 'pmtiles://file:///bundle/asset',
      glyphsUrl: 'file:///cache/map-glyphs/{fontstack}/{range}.pbf',
    });
  });

  it('copies every glyph file to the name that the template gives it', async () => {
    await createDeviceMapAssets().prepareUrls();
    expect(mockCopyFile).toHaveBeenCalledTimes(8);
    expect(mockCopyFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///cache/map-glyphs/Inter-Bold/768-1023.pbf' }),
      { overwrite: true },
    );
  });

  it('withholds a pack whose checksum differs, and keeps the glyphs', async () => {
    loadAsset.mockResolvedValueOnce(buildAssets({ hash: 'different' }));
    expect(await createDeviceMapAssets().prepareUrls()).toEqual({
      packUrl: null,
      glyphsUrl: expect.any(String),
    });
  });

  it('withholds the glyphs when a copy fails, and keeps the pack', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('No space left on device'));
    expect(await createDeviceMapAssets().prepareUrls()).toEqual({
      packUrl: expect.any(String),
      glyphsUrl: null,
    });
  });

  it('resolves when no asset can be loaded', async () => {
    loadAsset.mockRejectedValue(new Error('Unable to download asset'));
    expect(await createDeviceMapAssets().prepareUrls()).toEqual({ packUrl: null, glyphsUrl: null });
  });
});
