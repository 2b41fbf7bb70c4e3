import sharp from 'sharp';
import { BLACK, BLONDE, renderHair } from '../../../../tests/support/hairImages';
import { preparePhoto } from './photoDecoding';

function createImage(width, height, background = 'tan') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function readFirstPixel(jpeg) {
  return [...(await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer()).subarray(0, 3)];
}

describe('preparePhoto', () => {
  it.each([
    ['tall', [3000, 4000], [1200, 1600]],
    ['wide', [4000, 1000], [1600, 400]],
    ['small', [300, 400], [300, 400]],
  ])('fits a %s photo within 1600 px', async (_, [inputWidth, inputHeight], [width, height]) => {
    const prepared = await preparePhoto(
      await createImage(inputWidth, inputHeight).jpeg().toBuffer(),
    );

    expect(await sharp(prepared).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  it('applies the EXIF orientation', async () => {
    const upright = await renderHair({ color: BLONDE, rootColor: BLACK }).toBuffer();
    const sideways = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).toBuffer();

    const prepared = await preparePhoto(sideways);

    expect(await sharp(prepared).metadata()).toMatchObject({ width: 200, height: 400 });
    expect(Math.max(...(await readFirstPixel(prepared)))).toBeLessThan(50);
  });

  it('removes location and all other metadata', async () => {
    const photo = await renderHair({ color: BLONDE })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>')
      .withIccProfile('p3')
      .toBuffer();
    const listMetadata = async jpeg =>
      Object.keys(await sharp(jpeg).metadata()).filter(key => /^(exif|xmp|icc|iptc)$/.test(key));

    expect(await listMetadata(photo)).toHaveLength(3);
    expect(await listMetadata(await preparePhoto(photo))).toEqual([]);
  });

  it('converts Display P3 to sRGB', async () => {
    const photo = await createImage(100, 100, 'rgb(200,80,40)')
      .withIccProfile('p3')
      .png()
      .toBuffer();

    expect(await readFirstPixel(await preparePhoto(photo))).toEqual(
      [200, 80, 40].map(channel => expect.closeTo(channel, -0.8)),
    );
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'),
    ],
    [
      'a truncated JPEG',
      async () => (await renderHair({ color: BLONDE }).toBuffer()).subarray(0, 2000),
    ],
  ])('refuses %s', async (_, createFile) => {
    await expect(preparePhoto(await createFile())).rejects.toMatchObject({
      code: 'photo_unreadable',
    });
  });

  it('refuses absurd dimensions from the header', async () => {
    const jpeg = await createImage(100, 100).jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(60_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(60_000, frameHeaderOffset + 7);

    await expect(preparePhoto(jpeg)).rejects.toMatchObject({ code: 'photo_too_large' });
  });

  it.each([
    [1, 1],
    [100, 5000],
  ])('refuses %i × %i px', async (width, height) => {
    const photo = await createImage(width, height).png().toBuffer();

    await expect(preparePhoto(photo)).rejects.toMatchObject({ code: 'photo_too_small' });
  });
});
