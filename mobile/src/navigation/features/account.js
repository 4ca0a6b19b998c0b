import AccountScreen from '../../screens/common/AccountScreen';

export default {
  screens: [
    {
      name: 'Account',
      path: 'account',
      title: 'Account',
      component: AccountScreen,
      tab: { emoji: '👤', order: 99 },
    },
  ],
};
