export function Workbench() {
  return <iframe title="Radblatt" src="?bare" width="390" height="844" />;
}
