export default {getRandomNumber: () => Math.random()};
