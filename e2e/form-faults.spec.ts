import { DEMO_ACCOUNTS } from '@fruit/domain/demo/accounts';
import { companyForms } from './forms/company';
import { offerForms } from './forms/offers';
import { tradeForms } from './forms/trade';
import { signIn, signInMember } from './support/actors';
import { fill } from './support/flows';
import { expect, field, press, shown, test } from './support/test';

const CONFLICT = 'This has changed meanwhile. Check it and try again.';
const SERVER_ERROR = 'Something went wrong on the server. Try again.';
const TIME_OUT = 'The server took too long to answer. Try again.';

const UPLOADS = ['price list import', 'certificate upload'];

// Sign-in has no session for a switch to act on, so its faults are in sign-in.spec.ts.
for (const [name, arrange] of Object.entries({ ...companyForms, ...offerForms, ...tradeForms })) {
  test(`${name}: a 409, a 500 and a time-out keep the form, and it is saved once`, async ({
    demoServer,
    open,
    allowConsoleErrors,
  }) => {
    allowConsoleErrors(/status of 500/);
    const form = await arrange({
      buyer: await signInMember(demoServer, DEMO_ACCOUNTS.buyer),
      supplier: await signInMember(demoServer, DEMO_ACCOUNTS.supplier),
      newcomer: await signIn(demoServer, DEMO_ACCOUNTS.newcomer),
    });
    const { submit, retry = submit } = form;
    const setFault = (fault) => form.user.put('/demo/fault', { fault });

    // The socket keeps the timers that it finds at start-up, so the clock goes in first.
    const page = await open(form.user, 'about:blank');
    await page.clock.install();
    await page.goto(form.path);
    await form.before?.(page);
    await fill(page, form.typed);

    async function expectKept(message) {
      await expect(shown(page, message).last()).toBeInViewport();
      for (const [label, value] of Object.entries(form.typed)) await expect(field(page, label)).toHaveValue(value);
      for (const text of form.chosen ?? []) await expect(shown(page, text).first()).toBeVisible();
    }

    for (const [fault, message] of [
      ['conflict', form.conflict ?? CONFLICT],
      ['serverError', SERVER_ERROR],
    ]) {
      await setFault(fault);
      await press(page, submit);
      await expectKept(message);
      expect(await form.saved()).toEqual([]);
    }

    await setFault('timeout');
    await press(page, retry);
    await expect.poll(form.saved).toHaveLength(1);
    await page.clock.fastForward(UPLOADS.includes(name) ? '03:00' : '00:15');
    if (!form.learnsBySocket) {
      await expectKept(TIME_OUT);
      await setFault('none');
      if (form.correction) {
        await fill(page, form.correction);
        await press(page, retry);
        await expect(shown(page, 'Your earlier try was saved after all')).toBeInViewport();
        await fill(page, form.typed);
      }
      await press(page, form.correction ? submit : retry);
      await expect(shown(page, TIME_OUT)).toHaveCount(0);
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    }
    await expect(shown(page, form.done)).toHaveCount(1);
    expect(await form.saved()).toHaveLength(1);
  });
}
