import { METRES_PER_DEGREE, RADIANS, type Point } from "@/lib/rules/geometry";

export const HELSINKI: Point = { lat: 60.1705, lng: 24.9445 };

export const shifted = ({ lat, lng }: Point, northM: number, eastM: number = 0): Point => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos(lat * RADIANS),
});
