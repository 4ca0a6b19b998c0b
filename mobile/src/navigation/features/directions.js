import JobPlace from '../../screens/common/directions/JobPlace';
import DirectionsButton from '../../screens/provider/directions/DirectionsButton';
import DirectionsScreen from '../../screens/provider/directions/DirectionsScreen';

export default {
  screens: [
    {
      name: 'Directions',
      path: 'directions/:id',
      title: 'Directions',
      component: DirectionsScreen,
      role: 'provider',
    },
  ],
  slots: {
    jobActions: [{ component: DirectionsButton, role: 'provider' }],
    jobPlace: [{ component: JobPlace }],
  },
};
