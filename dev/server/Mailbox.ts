import {EventEmitter} from 'node:events';
import type {Mail, Mailer} from '../../server/src/platform/mail/Mailer';

/** Keeps mail in memory in place of sending it. */
export class Mailbox extends EventEmitter<{mail: [Mail]}> implements Mailer {
  readonly mails: Mail[] = [];
  isDown = false;

  async send(mail: Mail) {
    if (this.isDown) {
      throw new Error('The mail server is down.');
    }
    this.mails.push(mail);
    this.emit('mail', mail);
  }

  to(address: string) {
    return this.mails.filter(({to}) => to === address.toLowerCase());
  }

  /** The path of the latest signing link that was mailed to `address`. */
  findSigningPath(address: string) {
    const paths = this.to(address).map(
      ({text}) => /\/sign\/[\w-]+$/.exec(text)?.[0],
    );
    return paths.findLast(Boolean) ?? '';
  }

  latestCode(address: string) {
    const codes = this.to(address).map(
      ({subject}) => /code is (\d{6})$/.exec(subject)?.[1],
    );
    return codes.findLast(Boolean) ?? '';
  }
}
