import { SIGN_IN_CODE_LENGTH } from '@tachles/common';
import { waitUntil } from './wait-until.js';

const SIGN_IN_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Keeps mail in `messages`. `waitForCode` resolves to the latest code sent to an address, once per code. */
export function createMemoryMailer() {
  const messages = [];
  const unreadCodeByEmail = new Map();
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      unreadCodeByEmail.set(message.to, message.text.match(SIGN_IN_CODE)[0]);
    },
    async waitForCode(email) {
      const address = email.toLowerCase();
      const code = await waitUntil(`a code is sent to ${address}`, () => unreadCodeByEmail.get(address));
      unreadCodeByEmail.delete(address);
      return code;
    },
  };
}

export const terminalMailer = {
  async sendMail({ to, text }) {
    console.log(`Sign-in code for ${to}: ${text.match(SIGN_IN_CODE)[0]}`);
  },
};
