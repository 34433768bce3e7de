import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../testing/scratch';
import { codeIn, testServer } from '../testing/test-server';

it('gets a code through a real mail server to each unusual address that it takes, and to no other', async () => {
  const received = [];
  const port = await freePort();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      received.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail: await simpleParser(stream) });
      done();
    },
  });
  await new Promise(resolve => smtp.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());
  const rig = await testServer({ mailer: undefined, env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });

  // This mail server turns punycode back into letters.
  for (const email of ['b&b@example.com', 'a@müller.example', 'jürgen@müller.example', '"a,b"@example.com']) {
    const user = await rig.signUp(email);
    expect((await user.post('/auth/confirm')).status, email).toBe(204);
    const [{ recipients, mail }] = received.splice(0);
    expect(recipients).toEqual([email]);
    expect((await user.post('/auth/confirm/complete', { code: codeIn(mail) })).body.emailConfirmed).toBe(true);
  }
});
