import {routes} from '@hallkeep/contract';
import type {Module, Role} from '@hallkeep/contract';
import {renderPdf} from '../../server/src/platform/pdf/renderPdf';
import type {DemoOffice} from './DemoOffice';
import {testLogins} from './logins';

type Signer = {email: string; name: string};
type Titles = Record<
  'completed' | 'declined' | 'signed' | 'pending' | 'drafted',
  string
>;

const supplier: Signer = {
  email: 'tomas.varga@example.com',
  name: 'Tomás Varga',
};

const titlesByModule: Record<Module, Titles> = {
  property: {
    completed: 'Renovation permit',
    declined: 'Parking bay licence',
    signed: 'Roof repair approval',
    pending: 'Lift maintenance contract',
    drafted: 'Pool cleaning contract',
  },
  business: {
    completed: 'Wedding catering order',
    declined: 'Private hire terms',
    signed: 'Espresso machine purchase',
    pending: 'Coffee supply agreement',
    drafted: 'Terrace lease renewal',
  },
  org: {
    completed: 'Boat storage agreement',
    declined: 'Volunteer driver agreement',
    signed: 'Bank mandate',
    pending: 'Regatta sponsorship',
    drafted: 'Boathouse lease renewal',
  },
};

async function createDraft(
  office: DemoOffice,
  title: string,
  signers: Signer[],
) {
  const {bytes, fields} = await renderPdf({
    title,
    subtitle: office.workspace.name,
    footer: title,
    blocks: [
      {
        type: 'facts',
        facts: [
          ['Parties', signers.map(({name}) => name).join(' and ')],
          ['Term', 'Twelve months from the last signature'],
        ],
      },
      {type: 'heading', text: 'Terms'},
      {
        type: 'paragraph',
        text: [
          '1. The scope and price are those of the accepted quotation, which forms part of this agreement.',
          '2. Invoices are payable within 30 days.',
          '3. Either party may end this agreement with 60 days of written notice.',
        ].join('\n'),
      },
      {type: 'heading', text: 'Signatures'},
      {
        type: 'signatures',
        boxes: signers.map(({name}, signerIdx) => ({signerIdx, label: name})),
      },
    ],
  });
  const {id, version} = await office.call('manager', routes.createDocument, {
    body: {title},
    file: new File([bytes], `${title}.pdf`),
  });
  const orderedSigners = signers.map((signer, index) => ({
    ...signer,
    order: index + 1,
  }));
  await office.call('manager', routes.updateDocument, {
    id,
    body: {version, signers: orderedSigners, fields},
  });
  return id;
}

async function sendNewDocument(
  office: DemoOffice,
  title: string,
  signers: Signer[],
) {
  const id = await createDraft(office, title, signers);
  await office.call('manager', routes.sendDocument, {id, body: {}});
  return id;
}

/** Views the signing page as a test login, and returns the link's token. */
async function openSigningPage(
  office: DemoOffice,
  role: Role,
  documentId: string,
) {
  const {url} = await office.call(role, routes.createOwnSigningLink, {
    body: {workspaceId: office.workspace.id, documentId},
  });
  const token = url.split('/').at(-1)!;
  await office.call(role, routes.getSigningPage, {token});
  return token;
}

async function signAs(office: DemoOffice, role: Role, documentId: string) {
  await office.call(role, routes.signDocument, {
    token: await openSigningPage(office, role, documentId),
    body: {name: testLogins[role].name, consent: true},
  });
}

/** One document in each status. The owner's signature is due on one of them. */
export async function seedDocuments(office: DemoOffice) {
  const titles = titlesByModule[office.workspace.module];
  const {owner, manager, member} = testLogins;

  office.travelTo(-19, '09:40');
  const completedId = await sendNewDocument(office, titles.completed, [
    member,
    manager,
  ]);
  office.travelTo(-18, '19:05');
  await signAs(office, 'member', completedId);

  office.travelTo(-9, '11:15');
  const declinedId = await sendNewDocument(office, titles.declined, [member]);
  office.travelTo(-8, '08:30');
  await office.call('member', routes.declineDocument, {
    token: await openSigningPage(office, 'member', declinedId),
    body: {reason: 'We agreed on six months, not twelve.'},
  });

  office.travelTo(-3, '14:20');
  await sendNewDocument(office, titles.pending, [supplier, owner]);

  office.travelTo(-1, '10:10');
  const signedId = await sendNewDocument(office, titles.signed, [
    manager,
    owner,
  ]);
  office.travelTo(-1, '10:25');
  await signAs(office, 'manager', signedId);

  office.travelTo(0, '08:45');
  await signAs(office, 'manager', completedId);
  await createDraft(office, titles.drafted, [supplier, manager]);
}
