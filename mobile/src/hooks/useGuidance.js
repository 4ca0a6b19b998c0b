import { useEffect, useRef, useState } from 'react';
import { api } from '../services/api';
import { createGuide } from '../services/guide';

const TIMEOUT_MS = 8000;

/** The way from `position` to `job`, or null until there is one. No cache holds the position. */
export const useGuidance = ({ id, lat, lng, address, locationPrecision }, position) => {
  const [guidance, setGuidance] = useState(null);
  const guide = useRef(null);

  useEffect(() => {
    const fetchRoute = (from) =>
      api.get(`/assignments/${id}/route`, {
        params: { lat: from.lat, lng: from.lng },
        timeout: TIMEOUT_MS,
      });
    guide.current = createGuide({ lat, lng, address, locationPrecision }, fetchRoute, setGuidance);
    return guide.current.stop;
  }, [id, lat, lng, address, locationPrecision]);

  // Also when the job moves, since that makes a new guide.
  useEffect(() => {
    if (position) guide.current.move(position);
  }, [position, id, lat, lng, address, locationPrecision]);

  return position ? guidance : null;
};
