export default function PartsRoute() {
  return null;
}
