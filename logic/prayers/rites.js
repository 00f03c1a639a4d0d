export const RITES = ['mizrach', 'sephardi', 'ashkenazi', 'baladi'];
export const GENDERS = ['m', 'f'];
