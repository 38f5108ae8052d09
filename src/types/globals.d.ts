// Hermes implements these globals, but React Native's type definitions omit them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;
