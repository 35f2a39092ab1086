export function createFakeLinks(initialUrl) {
  const listeners = new Set();
  const openedUrls = [];

  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: url => listeners.forEach(listener => listener(url)),
  };
}
