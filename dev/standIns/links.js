import {getScenario} from './scenario';

async function reportLink(description) {
  if (getScenario('links') === 'fail') {
    throw new Error(`No app handles the link: ${description}`);
  }
  document.getElementById('last-link').textContent = description;
}

/** Shows each link in the side panel. With `links=fail`, each one rejects. */
export default {
  openStorePage: () => reportLink('Store page'),
  openReviewPage: () => reportLink('Store review page'),
  composeEmail: (address, subject) => reportLink(`${address}\n${subject}`),
  shareText: reportLink,
};
