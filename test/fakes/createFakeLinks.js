export function createFakeLinks() {
  return {
    openStorePage: jest.fn(async () => {}),
    openReviewPage: jest.fn(async () => {}),
    composeEmail: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}
