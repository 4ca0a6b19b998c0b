import { createContext, useContext } from 'react';

export const FeaturesContext = createContext({ slots: {}, destinations: [], recordScreens: {} });

/** What navigation/features gives the signed-in role. */
export const useFeatures = () => useContext(FeaturesContext);
