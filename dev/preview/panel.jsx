// The controls beside the phone frame.
import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { createFixtureClient } from '../createFixtureClient';
import { TEST_LOGINS } from '../testLogins';

const MAIL_POLL_INTERVAL_MS = 2000;
const VISIBLE_MAIL_COUNT = 3;

const fixtures = createFixtureClient(window.location.origin);
const phoneWindow = document.getElementById('phone').contentWindow;

async function signInAs(email) {
  const session = await fixtures.postFixture('session', { email });
  await phoneWindow.preview.switchSession(session);
}

function Switch({ label, defaultChecked, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={defaultChecked}
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function TierSelect({ entitlements }) {
  return (
    <label>
      Tier in the app{' '}
      <select
        onChange={event => entitlements.setTier(event.target.value || null)}
      >
        <option value="">As on the server</option>
        <option value="free">Free</option>
        <option value="paid">Paid</option>
        <option value="lapsed">Lapsed</option>
      </select>
    </label>
  );
}

function RecentMail() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const timer = setInterval(
      () => fixtures.listMail().then(setMessages),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return messages.length === 0 ? (
    <p>Sign-in codes appear here.</p>
  ) : (
    messages.slice(0, VISIBLE_MAIL_COUNT).map(({ to, subject }, index) => (
      <p key={index}>
        {to}: {subject}
      </p>
    ))
  );
}

function Panel() {
  const { ads, network, push } = phoneWindow.preview.services;
  return (
    <>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ label, email }) => (
        <button key={email} onClick={() => signInAs(email)}>
          {label}
        </button>
      ))}
      <h2>Network</h2>
      <Switch
        label="Offline"
        defaultChecked={!network.getStatus().isConnected}
        onChange={isOffline => network.setStatus({ isConnected: !isOffline })}
      />
      <Switch
        label="Mobile data"
        onChange={isCellular => network.setStatus({ isWifi: !isCellular })}
      />
      <h2>Entitlements</h2>
      <TierSelect entitlements={phoneWindow.preview.services.entitlements} />
      <h2>Push</h2>
      <button onClick={() => push.emitTestMessage()}>
        Send a test message
      </button>
      <h2>Ads</h2>
      <Switch
        label="No ad"
        onChange={hasNoAd => ads.setMode(hasNoAd ? 'noAd' : 'video')}
      />
      <h2>Mail</h2>
      <RecentMail />
    </>
  );
}

// The window's load event waits for the phone frame.
window.addEventListener('load', () =>
  createRoot(document.getElementById('panel')).render(<Panel />),
);
