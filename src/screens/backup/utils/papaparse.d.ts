// The library's main file needs Node's streams.
declare module "papaparse/papaparse.min" {
	export { default } from "papaparse";
}
