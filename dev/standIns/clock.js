// An unescaped plus sign in a UTC offset arrives as a space.
const nowParameter = new URLSearchParams(location.search)
  .get('now')
  ?.replace(' ', '+');
const offsetMs = nowParameter ? new Date(nowParameter) - Date.now() : 0;
if (Number.isNaN(offsetMs)) {
  throw new Error(
    `Query parameter now=${nowParameter} is not an ISO 8601 date`,
  );
}

/** A running clock that starts at the `now` query parameter, if there is one. */
export default {getNow: () => new Date(Date.now() + offsetMs)};
