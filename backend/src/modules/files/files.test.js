import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_DOCUMENT_BYTES } from '#domain/files/documents.js';
import { apiClient } from '../../demo/apiClient.js';
import { asUpload, samplePdf, samplePhoto } from '../../../testing/documents.js';
import { addCredential, newAgency, newProviders } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, owner, colleague, credential;
beforeAll(async () => {
  admin = await newAgency(server);
  [owner, colleague] = await newProviders(admin, 2);
  credential = await addCredential(owner);
});
const upload = (...file) =>
  owner.attempt.put(`/credentials/${credential.id}/file`, asUpload(...file));
const stored = async (...file) => (await upload(...file)).body.file;
const pictureAt = async (path) => sharp(await admin.get(path)).metadata();
const redPhoto = () => readFile(new URL('../../../testing/red.heic', import.meta.url));

test.each(['jpeg', 'png', 'webp'])(
  'a %s is typed by its content and kept as it is',
  async (format) => {
    const bytes = await samplePhoto(format);
    const file = await stored(bytes, 'scan.pdf', 'application/pdf');
    const { headers, body } = await admin.attempt.get(file.url);
    expect(headers.get('content-type')).toBe(`image/${format}`);
    expect(body.equals(bytes)).toBe(true);
    expect(await pictureAt(`${file.url}/thumbnail`)).toMatchObject({ format: 'jpeg', width: 320 });
  },
);

test('a photo taken sideways is shown upright', async () => {
  const file = await stored(await samplePhoto('jpeg', { orientation: 6 }));
  expect(await pictureAt(`${file.url}/thumbnail`)).toMatchObject({ width: 213, height: 320 });
  expect(await pictureAt(`${file.url}/pages/1`)).toMatchObject({ width: 600, height: 900 });
});

test('a HEIC photo becomes a JPEG of the same picture', async () => {
  const file = await stored(await redPhoto(), 'IMG_0001.HEIC');
  const picture = sharp(await admin.get(file.url));
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  const [red, green] = (await picture.stats()).channels.map(({ mean }) => mean);
  expect(red - green).toBeGreaterThan(140);
}, 20_000);

test('each page of a PDF can be seen as a picture', async () => {
  const file = await stored(samplePdf([['Front'], ['Back', 'More words']]));
  expect(file).toMatchObject({ mimeType: 'application/pdf', pageCount: 2 });
  const [front, back] = [
    await admin.get(`${file.url}/pages/1`),
    await admin.get(`${file.url}/pages/2`),
  ];
  expect(await sharp(back).metadata()).toMatchObject({ format: 'jpeg', width: 2200 });
  expect(front.equals(back)).toBe(false);
  expect((await admin.attempt.get(`${file.url}/pages/3`)).status).toBe(404);
}, 20_000);

test('a PDF that cannot be drawn is still kept for download', async () => {
  const file = await stored(Buffer.from('%PDF-1.7\nnothing else'));
  expect(file.pageCount).toBe(0);
  expect((await admin.attempt.get(`${file.url}/thumbnail`)).status).toBe(404);
  expect(String(await admin.get(file.url))).toContain('nothing else');
}, 20_000);

test.each([
  ['a web page named as a photo', () => '<html><p>Hello</p></html>', 400, /^Choose a PDF/],
  ['a drawing', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 400, /^Choose a PDF/],
  ['a GIF', () => samplePhoto('gif'), 400, /^Choose a PDF/],
  ['an empty file', () => '', 400, /^Choose a PDF/],
  ['half of a HEIC', async () => (await redPhoto()).subarray(0, 200), 400, /could not be read/],
  ['one byte too many', () => Buffer.concat([samplePdf()], MAX_DOCUMENT_BYTES + 1), 413, /15 MB/],
])('%s is refused, and the credential is untouched', async (_, content, status, message) => {
  const before = await owner.get(`/credentials/${credential.id}`);
  const reply = await upload(await content(), 'photo.jpg', 'image/jpeg');
  expect(reply).toMatchObject({
    status,
    body: { fields: { file: expect.stringMatching(message) } },
  });
  expect(await owner.get(`/credentials/${credential.id}`)).toEqual(before);
});

test('a file of exactly 15 MB is taken', async () => {
  const file = await stored(Buffer.concat([await samplePhoto()], MAX_DOCUMENT_BYTES));
  expect(file.size).toBe(MAX_DOCUMENT_BYTES);
});

test("only the owner and that agency's admins can read a document", async () => {
  const { url } = await stored(await samplePhoto());
  const callers = [owner, admin, colleague, await newAgency(server), apiClient(server.url)];
  for (const path of [url, `${url}/thumbnail`, `${url}/pages/1`]) {
    const replies = await Promise.all(callers.map((caller) => caller.attempt.get(path)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  }
});

test('a replaced or deleted document is erased', async () => {
  const [first, second] = [await stored(await samplePhoto()), await stored(await samplePhoto())];
  expect((await admin.attempt.get(first.url)).status).toBe(404);
  await owner.delete(`/credentials/${credential.id}`);
  expect((await admin.attempt.get(second.url)).status).toBe(404);
});
