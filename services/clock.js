export default {getNow: () => new Date()};
