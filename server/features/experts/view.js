export const expertView = ({id, name, title, bio}) => ({id, name, title, bio});
