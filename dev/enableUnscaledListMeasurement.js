// On a phone, layout measurement ignores transforms. FlashList's browser code
// includes them, so a list that renders during a pinch would scroll away.
const measurement = require('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

measurement.measureFirstChildLayout = element => ({
  x: element.offsetLeft,
  y: element.offsetTop,
  width: element.offsetWidth,
  height: element.offsetHeight,
});
