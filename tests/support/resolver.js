const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// The React Native build of Firestore needs XMLHttpRequest, and the Admin SDK that arranges test
// data is a Node library, so both resolve with Node's export conditions.
const NODE_REQUEST = /^(firebase\/firestore|@firebase\/(firestore|util)|firebase-admin)/;
const NODE_IMPORTER =
  /node_modules\/(@grpc|protobufjs|firebase-admin|@google-cloud|google-|gaxios|jwks-rsa|@opentelemetry)/;

module.exports = (request, options) => {
  const isNodeModule = NODE_REQUEST.test(request) || NODE_IMPORTER.test(options.basedir);
  const conditions = isNodeModule ? ['node', 'require', 'default'] : options.conditions;
  return resolveForReanimated(request, { ...options, conditions });
};
