import { useNavigation } from '@react-navigation/native';

export function usePlannerLaunch() {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Planner');
  return { open, planFrom: open, duplicate: open, edit: open };
}
