require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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

require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
