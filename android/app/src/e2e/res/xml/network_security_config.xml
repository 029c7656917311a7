<?xml version="1.0" encoding="utf-8"?>
<!-- Detox connects to the test runner on the development machine without TLS. -->
<network-security-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">10.0.2.2</domain>
    <domain includeSubdomains="false">localhost</domain>
  </domain-config>
</network-security-config>
