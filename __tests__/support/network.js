import { act } from '@testing-library/react-native';
import { services } from '../../src/services/registry';

const pendingRejections = [];

// An unsettled request would keep the API client's timeout, and Jest's worker, alive.
afterEach(() =>
  pendingRejections
    .splice(0)
    .forEach(reject => reject(new TypeError('Network request failed'))),
);

/** Returns a reply that stays pending until the test ends. */
export function createPendingReply() {
  return new Promise((resolve, reject) => pendingRejections.push(reject));
}

/** The API client passes a Request, and a file transfer passes a URL. */
function getRequestPath(request) {
  return new URL(request.url ?? request).pathname.replace('/api/v1', '');
}

export function setConnected(isConnected) {
  act(() => services.network.setStatus({ isConnected }));
}

/**
 * Replies to each later request whose path, without /api/v1, equals or matches
 * pathPattern with handleRequest(sendRequest, path, request). Returns a stop function.
 */
export function interceptRequests({ network }, pathPattern, handleRequest) {
  const originalFetch = network.fetch;
  network.fetch = async (request, options) => {
    const path = getRequestPath(request);
    const sendRequest = () => originalFetch(request, options);
    const isMatch =
      pathPattern instanceof RegExp
        ? pathPattern.test(path)
        : path === pathPattern;
    return isMatch ? handleRequest(sendRequest, path, request) : sendRequest();
  };
  return () => {
    network.fetch = originalFetch;
  };
}

/** Passes the body of each successful reply for path through transformBody. */
export function transformReplies(testServices, path, transformBody) {
  interceptRequests(testServices, path, async sendRequest => {
    const response = await sendRequest();
    return response.ok
      ? Response.json(transformBody(await response.json()))
      : response;
  });
}

/** Returns a function that lists the paths requested from now on that match pathPattern. */
export function recordRequests(pathPattern = /./) {
  const paths = [];
  interceptRequests(services, pathPattern, (sendRequest, path) => {
    paths.push(path);
    return sendRequest();
  });
  return () => [...paths];
}
