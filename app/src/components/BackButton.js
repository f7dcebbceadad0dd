import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton.js';

export function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RoundButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...buttonProps}
    />
  );
}
