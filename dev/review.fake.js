export function createFakeReview({ setState }) {
  setState({ reviewRequestCount: 0 });
  return {
    async requestReview() {
      setState(({ reviewRequestCount }) => ({ reviewRequestCount: reviewRequestCount + 1 }));
      return true;
    },
    async openStorePage() {
      setState({ openedSystemPage: 'storeListing' });
      return true;
    },
  };
}
