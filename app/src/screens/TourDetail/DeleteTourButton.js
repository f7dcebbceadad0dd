import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { DeleteButton } from '../../components/DeleteButton.js';
import { deleteTour } from '../../data/tours/tourThunks.js';

export function DeleteTourButton({ tour }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function handleDelete() {
    await dispatch(deleteTour(tour.id));
    navigation.goBack();
  }

  return <DeleteButton name={tour.name} onDelete={handleDelete} />;
}
