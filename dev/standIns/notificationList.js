/** Fills the list `elementId` of the side panel from the Map `notifications`. */
export function renderNotificationList(
  elementId,
  notifications,
  buttonLabel,
  onClick,
) {
  const template = document.getElementById('notification-template');
  const items = [...notifications.values()]
    .sort((a, b) => a.date - b.date)
    .map(notification => {
      const {date, title, body} = notification;
      const item = template.content.cloneNode(true);
      item.querySelector('time').textContent = date.toLocaleString('en-GB', {
        dateStyle: 'full',
        timeStyle: 'short',
      });
      item.querySelector('p').textContent = `${title}\n${body}`;
      const button = item.querySelector('button');
      button.textContent = buttonLabel;
      button.addEventListener('click', () => onClick(notification));
      return item;
    });
  document.getElementById(elementId).replaceChildren(...items);
}
