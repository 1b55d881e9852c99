import {beforeEach, describe, expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {uploadImageAs} from '../support/images';
import {createPostAs, updatePostAs} from '../support/posts';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const {mailbox} = server;

let office;
let owner;
beforeEach(async () => {
  server.clock.set(NOW);
  mailbox.isDown = false;
  await server.runJobs();
  mailbox.mails.length = 0;
  office = await server.openOffice('property');
  owner = office.owner;
});

const listTitles = async (user, query) =>
  (await user.list('/posts', query)).map(({title}) => title);

describe('posts', () => {
  test('a post without a status is a draft', async () => {
    expect(await createPostAs(owner, {status: undefined})).toMatchObject({
      status: 'draft',
      publishedAt: null,
    });
  });

  test('the list is ordered by publication time, across pages', async () => {
    const draft = await createPostAs(owner, {title: 'A', status: 'draft'});
    await createPostAs(owner, {title: 'B'});
    server.clock.advance({minutes: 1});
    await updatePostAs(owner, draft, {status: 'published'});

    const {items, nextCursor} = await owner.get('/posts', {limit: 1});
    expect(items).toMatchObject([{title: 'A'}]);
    expect(await listTitles(owner, {cursor: nextCursor})).toEqual(['B']);
  });

  test('a member lists neither drafts nor archived posts', async () => {
    const member = await office.hire('member');
    await createPostAs(owner, {title: 'Published'});
    await createPostAs(owner, {status: 'draft'});
    await updatePostAs(owner, await createPostAs(owner), {archived: true});

    expect(await listTitles(member)).toEqual(['Published']);
    expect(await listTitles(member, {status: 'draft'})).toEqual([]);
    expect(await listTitles(member, {archived: true})).toEqual([]);
  });

  test('a member cannot read a draft by its id', async () => {
    const member = await office.hire('member');
    const {id} = await createPostAs(owner, {status: 'draft'});
    await expect(member.get(`/posts/${id}`)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a member can fetch the image only once the post is published', async () => {
    const member = await office.hire('member');
    const image = await uploadImageAs(owner);
    const draft = await createPostAs(owner, {
      status: 'draft',
      imageUrl: image.url,
    });
    const fetchImage = () => member.raw('GET', `/images/${image.id}`);

    expect((await fetchImage()).statusCode).toBe(404);
    await updatePostAs(owner, draft, {status: 'published'});
    expect((await fetchImage()).statusCode).toBe(200);
  });

  test('publishing sends a live event to members', async () => {
    const stream = await listenAs(await office.hire('member'), office);
    await createPostAs(owner);
    await stream.hears('wall');
    expect(stream.heard).toEqual(['wall']);
  });

  test('a draft can be deleted', async () => {
    const {id} = await createPostAs(owner, {status: 'draft'});
    await owner.delete(`/posts/${id}`);
    expect(await listTitles(owner)).toEqual([]);
  });

  test('a published post cannot be deleted', async () => {
    const {id} = await createPostAs(owner);
    expect(
      await server.refusal(() => owner.delete(`/posts/${id}`)),
    ).toMatchObject({status: 409});
  });
});

describe('announcements', () => {
  const createAnnouncement = fields =>
    createPostAs(owner, {
      kind: 'announcement',
      title: 'Water shut-off',
      mailAudience: 'everyone',
      ...fields,
    });

  const createResident = (email, fields) =>
    owner.post('/people', {name: 'Resident', email, ...fields});

  async function deliverMails() {
    await server.runJobs();
    return mailbox.mails.filter(({subject}) =>
      subject.startsWith('Maple Court:'),
    );
  }

  const deliverAndListRecipients = async () =>
    (await deliverMails()).map(({to}) => to).sort();

  const getDelivery = async ({id}) =>
    (await owner.get(`/posts/${id}`)).delivery;

  test('each distinct address of an active person gets one mail', async () => {
    await createResident('family@example.com');
    await createResident('family@example.com');
    await createResident('single@example.com');
    await createResident('former@example.com', {status: 'left'});
    await createResident(null);
    await createAnnouncement();
    expect(await deliverAndListRecipients()).toEqual([
      'family@example.com',
      'single@example.com',
    ]);
  });

  test('a mail contains no address of another recipient', async () => {
    await createResident('ana@example.com');
    await createResident('ben@example.com');
    await createAnnouncement();
    await deliverMails();
    const [mail] = mailbox.to('ana@example.com');
    expect(JSON.stringify(mail)).not.toContain('ben@example.com');
  });

  test('the `units` audience mails only current residents of those units', async () => {
    const {id: unitId} = await owner.post('/units', {label: 'A-1'});
    const otherUnit = await owner.post('/units', {label: 'B-1'});
    await createResident('current@example.com', {unitId});
    await createResident('future@example.com', {
      unitId,
      joinedAt: '2026-01-01',
    });
    await createResident('other@example.com', {unitId: otherUnit.id});
    await createAnnouncement({mailAudience: 'units', mailUnitIds: [unitId]});
    expect(await deliverAndListRecipients()).toEqual(['current@example.com']);
  });

  test('the `units` audience requires a unit', async () => {
    const error = await server.refusal(() =>
      createAnnouncement({mailAudience: 'units'}),
    );
    expect(error.fields).toEqual({mailUnitIds: 'Choose at least one unit.'});
  });

  test('a unit of another workspace is not found', async () => {
    const otherOffice = await server.openOffice('property');
    const {id} = await otherOffice.owner.post('/units', {label: 'A-1'});
    const error = await server.refusal(() =>
      createAnnouncement({mailAudience: 'units', mailUnitIds: [id]}),
    );
    expect(error.status).toBe(404);
  });

  test('a draft is not mailed', async () => {
    await createResident('ana@example.com');
    await createAnnouncement({status: 'draft'});
    expect(await deliverMails()).toEqual([]);
  });

  test('concurrent requests to publish send one mail', async () => {
    await createResident('ana@example.com');
    const draft = await createAnnouncement({status: 'draft'});
    await race(6, () => updatePostAs(owner, draft, {status: 'published'}));
    expect(await deliverMails()).toHaveLength(1);
  });

  test('with SMTP down, publishing succeeds and the mail goes out once it is back', async () => {
    await createResident('ana@example.com');
    mailbox.isDown = true;
    const post = await createAnnouncement();
    await server.runJobs();
    expect(post.status).toBe('published');
    expect(await getDelivery(post)).toMatchObject({
      recipientCount: 1,
      sentCount: 0,
      failingCount: 1,
    });

    mailbox.isDown = false;
    expect(await deliverAndListRecipients()).toEqual(['ana@example.com']);
    expect(await getDelivery(post)).toMatchObject({
      sentCount: 1,
      failingCount: 0,
    });
  });

  test('editing the text mails nobody', async () => {
    const post = await createAnnouncement();
    await createResident('newcomer@example.com');
    await updatePostAs(owner, post, {body: 'Corrected.'});
    expect(await deliverMails()).toEqual([]);
  });

  test('widening the audience mails only the added addresses', async () => {
    const {id: unitId} = await owner.post('/units', {label: 'A-1'});
    await createResident('ana@example.com', {unitId});
    await createResident('ben@example.com');
    const post = await createAnnouncement({
      mailAudience: 'units',
      mailUnitIds: [unitId],
    });
    await updatePostAs(owner, post, {mailAudience: 'everyone'});
    expect(await deliverAndListRecipients()).toEqual([
      'ana@example.com',
      'ben@example.com',
    ]);
  });

  test('unpublishing drops the mails that are still queued', async () => {
    await createResident('ana@example.com');
    await updatePostAs(owner, await createAnnouncement(), {status: 'draft'});
    expect(await deliverMails()).toEqual([]);
  });

  test('a member gets one alert, also after an edit', async () => {
    const member = await office.hire('member');
    const post = await createAnnouncement();
    await updatePostAs(owner, post, {body: 'Corrected.'});
    expect(await member.account.list('/alerts')).toMatchObject([
      {kind: 'announcement', entityId: post.id},
    ]);
  });

  test('a member is not told the audience or the delivery', async () => {
    const member = await office.hire('member');
    const {id} = await createAnnouncement();
    const fieldNames = Object.keys(await member.get(`/posts/${id}`));
    expect(fieldNames.filter(name => /mail|delivery/.test(name))).toEqual([]);
  });
});
