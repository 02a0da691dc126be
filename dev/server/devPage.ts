import {encode} from 'html-entities';
import {purchaseOutcomeSchema, type StoreState} from '../app/storeState';
import type {ReceivedMail} from './mailbox';

const CLOCK_STEP_HOURS = {'1 hour': 1, '1 day': 24, '3 days': 3 * 24, '31 days': 31 * 24};

function renderButton(label: string, action: string): string {
  return `<button formaction="${action}">${label}</button>`;
}

function renderMail({to, subject, text}: ReceivedMail): string {
  return `<article><h3>${encode(subject)}</h3>To ${encode(to)}<pre>${encode(text)}</pre></article>`;
}

export function renderDevPage({now, purchaseOutcome}: StoreState, mail: ReceivedMail[]): string {
  const clockButtons = Object.entries(CLOCK_STEP_HOURS).map(([label, hours]) =>
    renderButton(`Advance ${label}`, `/dev/clock?hours=${hours}`),
  );
  const storeButtons = purchaseOutcomeSchema.options.map(outcome =>
    renderButton(outcome, `/dev/store?purchaseOutcome=${outcome}`),
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="dark">
<title>Foyer dev tools</title>
<style>
  body { max-width: 680px; margin: auto; padding: 16px; font: 16px/1.5 system-ui; }
  button { min-height: 44px; margin-bottom: 4px; padding: 0 16px; font: inherit; }
  article { border-top: 1px solid GrayText; }
  pre { white-space: pre-wrap; }
</style>
<h1>Foyer dev tools</h1>
<p><a href="/">Open the app</a> · <a href="/dev">Refresh</a></p>
<form method="post" enctype="text/plain">
  <h2>Clock</h2>
  <p>The server's time is ${now}.</p>
  ${clockButtons.join(' ')}
  <h2>Store</h2>
  <p>Purchases are set to <strong>${purchaseOutcome}</strong>.</p>
  ${storeButtons.join(' ')}
</form>
<h2>Mail and SMS</h2>
${mail.map(renderMail).join('') || '<p>Nothing has been sent.</p>'}
</html>`;
}
