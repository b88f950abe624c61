import '../assets/translations';

export {useTranslation} from 'react-i18next';
