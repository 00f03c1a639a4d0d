export function createFakeNetwork({
  isConnected = true,
  reply = {latest: '1.0.0', notes: ''},
} = {}) {
  return {
    isConnected: jest.fn(async () => isConnected),
    fetchJson: jest.fn(async () => reply),
  };
}
