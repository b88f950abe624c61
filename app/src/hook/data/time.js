import {lruMemoize} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {dateIn} from '#domain/calendar.js';

// Every zone's midnight falls on a quarter of an hour.
const QUARTER_MS = 900_000;

const lookupAt = lruMemoize((quarter, deviceZone) => {
  const dates = {};
  return (zone) =>
    (dates[zone ?? deviceZone] ??= dateIn(
      zone ?? deviceZone,
      quarter * QUARTER_MS,
    ));
});

const selectTodayLookup = ({status}) =>
  lookupAt(Math.floor(Date.parse(status.now) / QUARTER_MS), status.timeZone);

export const useTodayLookup = () => useSelector(selectTodayLookup);

export const useToday = (zone) =>
  useSelector((state) => selectTodayLookup(state)(zone));

export const useNow = () => useSelector((state) => state.status.now);

/** Unlike `useNow`, it redraws only when the instant comes. */
export const useHasPassed = (instant) =>
  useSelector(({status}) => Boolean(instant) && instant <= status.now);

/** How far the server's clock is ahead of the device's. */
export const useClockOffsetMs = () =>
  useSelector((state) => state.status.clockOffsetMs);
