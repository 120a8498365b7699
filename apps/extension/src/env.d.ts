interface ImportMetaEnv {
  /** The address of the default instance. Without one, sign-in asks for an address. */
  readonly EBBKEY_INSTANCE_URL?: string;
}
