/** Stands in for the system's screen for an emergency call or a service code. */
export const SystemCallNotice = ({ simulator }) => {
  const { systemNotice } = simulator.getDeviceState();
  return (
    systemNotice && (
      <div className="sim system-notice">
        <p className="hint">Android stand-in</p>
        <p>{systemNotice}</p>
      </div>
    )
  );
};
