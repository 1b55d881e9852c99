import {routes} from '@hallkeep/contract';
import type {Module, Person, Role} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

type DemoTexts = Record<'notice' | 'question' | 'answer' | 'followUp', string>;

const demoTexts: Record<Module, DemoTexts> = {
  property: {
    notice: 'A parcel has been waiting for you at the office since Monday.',
    question: 'Could we have a second parking card? My partner has moved in.',
    answer: 'Of course. Send us the number plate and we will have it ready.',
    followUp: 'It is WXY 4412. Can I collect it on Saturday morning?',
  },
  business: {
    notice:
      'You left a green umbrella by the window. It is behind the counter.',
    question: 'Can you make a whole lemon cake for a birthday?',
    answer: 'Gladly, with two days’ notice. It serves twelve.',
    followUp: 'Perfect. One for next Friday, please.',
  },
  org: {
    notice: 'Your locker key is ready. Ask for it at the next outing.',
    question: 'May I bring a guest to the annual dinner?',
    answer: 'Yes, one guest each. Does either of you have a special diet?',
    followUp: 'One vegetarian, please. Thank you!',
  },
};

export async function seedMessages(office: DemoOffice) {
  const {call, travelTo, people, workspace} = office;
  const texts = demoTexts[workspace.module];
  const member = people[0]!;
  const sendMessage = (role: Role, {id}: Person, text: string) =>
    call(role, routes.sendMessage, {id, body: {text}});

  travelTo(-4, '15:20');
  await sendMessage('staff', people[2]!, texts.notice);
  travelTo(-2, '08:45');
  const question = await sendMessage('member', member, texts.question);
  travelTo(-2, '09:30');
  await call('staff', routes.markThreadRead, {
    id: member.id,
    body: {messageId: question.id},
  });
  const answer = await sendMessage('staff', member, texts.answer);
  travelTo(-1, '17:10');
  await call('member', routes.markThreadRead, {
    id: member.id,
    body: {messageId: answer.id},
  });
  await sendMessage('member', member, texts.followUp);
}
