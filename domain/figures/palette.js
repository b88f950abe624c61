/** The pictures' colours. Blue is kept for the part that works, and orange for movement. */
export const INK = {
  ground: '#F2F4F4',
  floor: '#E6EAEC',
  working: '#0077C8',
  workingNear: '#1E8FDC',
  workingFar: '#005A9C',
  ghost: '#C6DDEF',
  arrow: '#E07000',
  white: '#FFFFFF',
  shirt: '#A9BAC8',
  sleeve: '#93A7B8',
  sleeveFar: '#8397A8',
  trousers: '#566575',
  trousersFar: '#424F5D',
  shoe: '#27313B',
  hair: '#3B2F2B',
  prop: '#CDBFAC',
  propTop: '#E0D5C5',
  wall: '#D5DBE0',
  mat: '#C9DDD8',
  soft: '#FFFFFF',
  gear: '#2E9E6B',
  metal: '#7C8894',
  outline: '#8397A8',
};

export const SKINS = {
  light: {skin: '#EDBF9F', shade: '#D7A27F'},
  medium: {skin: '#D9A279', shade: '#BF855C'},
  dark: {skin: '#B07B55', shade: '#93613F'},
};
