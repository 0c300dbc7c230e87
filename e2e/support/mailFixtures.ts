import { MailDev, type Servers } from 'maildev';
import { test as base, expect } from './fixtures.ts';
import { getBuildPath } from './paths.ts';

type Inbox = Servers['smtp'];

/** A test whose server sends its mail to the test's own inbox. */
export const testWithMail = base.extend<{ inbox: Inbox }>({
  inbox: async ({}, provide, { testId }) => {
    const mailDev = new MailDev({
      ip: '127.0.0.1',
      smtp: 0,
      disableWeb: true,
      silent: true,
      mailDirectory: getBuildPath(`mail-${testId}`),
    });
    await provide((await mailDev.start()).smtp);
    await mailDev.stop();
  },
  settings: ({ inbox }, provide) =>
    provide({
      SMTP_URL: `smtp://127.0.0.1:${inbox.getPort()}`,
      MAIL_FROM: 'Foyer <foyer@foyer.example>',
    }),
});

/** Waits until `codeCount` password codes have arrived, and returns the last. */
export async function readPasswordCode(
  inbox: Inbox,
  codeCount = 1,
): Promise<string> {
  const listCodes = async () =>
    (await inbox.getAllEmails()).flatMap(
      email => email.text?.match(/\b\d{8}\b/g) ?? [],
    );
  await expect.poll(listCodes).toHaveLength(codeCount);
  return String((await listCodes()).at(-1));
}
