export default { screens: [], slots: {} };
