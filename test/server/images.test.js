import {describe, expect, test} from 'vitest';
import {MAX_IMAGE_BYTES} from '@hallkeep/contract';
import {PNG_BYTES, createImageFile, uploadImageAs} from '../support/images';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;
const resident = await office.hire('member', {});
const neighbour = await office.hire('member', {});

const padPng = size => Buffer.concat([PNG_BYTES], size);
const fetchImage = (user, {id}) => user.raw('GET', `/images/${id}`);
const getFetchStatus = async (user, image) =>
  (await fetchImage(user, image)).statusCode;
const attachToIncident = (user, ...images) =>
  user.post('/incidents', {
    title: 'Leak',
    description: 'Under the sink.',
    photoUrls: images.map(({url}) => url),
  });

describe('upload', () => {
  test('detects the media type from the content', async () => {
    const file = new File([PNG_BYTES], 'notes.txt', {type: 'text/plain'});
    expect(await uploadImageAs(owner, file)).toMatchObject({
      mediaType: 'image/png',
    });
  });

  test.each([
    ['text', 'Hello'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['PDF', '%PDF-1.7\n'],
    ['a truncated PNG', PNG_BYTES.subarray(0, 12)],
  ])('rejects %s named as a PNG', async (_, content) => {
    const error = await server.refusal(() =>
      uploadImageAs(owner, createImageFile(content)),
    );
    expect(error).toMatchObject({
      status: 400,
      message: 'This is not a JPEG, PNG, WebP or GIF image.',
    });
  });

  test('stores exactly 10 MB byte for byte', async () => {
    const bytes = padPng(MAX_IMAGE_BYTES);
    const image = await uploadImageAs(owner, createImageFile(bytes));
    expect((await fetchImage(owner, image)).rawPayload.equals(bytes)).toBe(
      true,
    );
  });

  test('rejects one byte over 10 MB', async () => {
    const file = createImageFile(padPng(MAX_IMAGE_BYTES + 1));
    expect(
      await server.refusal(() => uploadImageAs(owner, file)),
    ).toMatchObject({
      status: 413,
      message: 'This file is larger than 10 MB.',
    });
  });

  test('rejects a member outside a property', async () => {
    const shop = await server.openOffice('business');
    const customer = await shop.hire('member', {});
    expect(await server.refusal(() => uploadImageAs(customer))).toMatchObject({
      status: 403,
    });
  });
});

describe('access', () => {
  test('only the uploader can fetch an unattached image', async () => {
    const image = await uploadImageAs(resident);
    expect(await getFetchStatus(resident, image)).toBe(200);
    expect(await getFetchStatus(owner, image)).toBe(404);
  });

  test('the readers of an incident can fetch its photo', async () => {
    const image = await uploadImageAs(resident);
    await attachToIncident(resident, image);
    expect(await getFetchStatus(resident, image)).toBe(200);
    expect(await getFetchStatus(owner, image)).toBe(200);
  });

  test("a resident cannot fetch a neighbour's photo", async () => {
    const image = await uploadImageAs(neighbour);
    await attachToIncident(neighbour, image);
    expect(await getFetchStatus(resident, image)).toBe(404);
  });

  test('the uploader loses the image together with access to its record', async () => {
    const staff = await office.hire('staff', {});
    const image = await uploadImageAs(staff);
    await attachToIncident(staff, image);
    const path = `/memberships/${staff.membershipId}`;
    const {version} = await owner.get(path);
    await owner.patch(path, {version, role: 'member'});
    expect(await getFetchStatus(staff, image)).toBe(404);
  });
});

describe('attachment', () => {
  test("rejects another user's upload", async () => {
    const image = await uploadImageAs(neighbour);
    expect(
      await server.refusal(() => attachToIncident(resident, image)),
    ).toMatchObject({status: 404});
  });

  test('rejects an external URL', async () => {
    const image = {url: 'https://example.com/photo.png'};
    expect(
      await server.refusal(() => attachToIncident(owner, image)),
    ).toMatchObject({status: 400});
  });

  test("an edit can keep another user's photo and add one", async () => {
    const original = await uploadImageAs(resident);
    const {id, version} = await attachToIncident(resident, original);
    const photoUrls = [(await uploadImageAs(owner)).url, original.url];
    expect(
      await owner.patch(`/incidents/${id}`, {version, photoUrls}),
    ).toMatchObject({
      photoUrls,
      version: version + 1,
    });
  });
});
