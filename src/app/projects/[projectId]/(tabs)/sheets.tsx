export default function SheetsRoute() {
  return null;
}
