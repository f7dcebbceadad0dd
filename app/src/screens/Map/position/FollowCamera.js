import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFollowedView, useFollowMode } from '../../../data/position/useFollowMode.js';

// A little less than the second between fixes, so that the camera comes to rest in between.
const GLIDE = { durationMs: 700 };

/** Moves the map's camera with the rider, and turns it back to north when heading-up ends. */
export function FollowCamera({ camera }) {
  const isFocused = useIsFocused();
  const { isFollowing, isHeadingUp } = useFollowMode();
  const { position, headingDeg } = useFollowedView();
  const wasHeadingUp = useRef(isHeadingUp);

  useEffect(() => {
    if (wasHeadingUp.current && !isHeadingUp) camera.current.follow({ heading: 0 });
    wasHeadingUp.current = isHeadingUp;
  }, [camera, isHeadingUp]);

  useEffect(() => {
    if (!isFocused || !isFollowing || !position) return;
    camera.current.follow({ position, heading: headingDeg ?? undefined }, GLIDE);
  }, [camera, isFocused, isFollowing, position, headingDeg]);

  return null;
}
