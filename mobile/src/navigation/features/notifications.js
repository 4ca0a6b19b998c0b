import PushToasts from '../../screens/common/PushToasts';

export default { screens: [], slots: { background: [{ component: PushToasts }] } };
