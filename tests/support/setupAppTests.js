require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A first render can block the process for longer than the emulators keep an idle connection open.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? input.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};

// The preset's Modal never reports its dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function VisibleModal({ onDismiss, ...props }) {
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => () => reportDismissal(), []);
    return createElement('Modal', props);
  }
  return {
    __esModule: true,
    default: props => (props.visible ? createElement(VisibleModal, props) : null),
  };
});

// The Firestore emulator occasionally corrupts a listen stream, and the SDK then waits up to 90 s
// before it reconnects.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 100_000 });
