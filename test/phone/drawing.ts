export default "Drawing";
