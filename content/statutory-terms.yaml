# Defined terms of the legislation that become dictionary entries, by discipline and chapter. The build takes
# their Chinese and their definitions from the official files. Legal boilerplate ("Court") is not listed.
contracts-claims:
  652: [adjudication rules, construction work, main private contract, panel of adjudicators, specified structure, utilities and services installation, consultancy services, dispute resolution proceedings, additional payment]
  609: [Convention award, interim measure, Mainland award, New York Convention, UNCITRAL Model Law, emergency arbitrator, third party funding of arbitration]
  587: [construction industry, construction operations]
  583: [term contract for maintenance]
building-services:
  618: [associated equipment or machinery, escalator works, periodic maintenance works, registered escalator engineer, registered escalator worker, resumption permit, safety component]
  610: [air-conditioning installation, Energy Audit Form, lift and escalator installation, stage one declaration, stage two declaration]
  583: [building services work]
  572: [mechanical ventilating system]
  123F: [room-sealed gas water heater]
  123Q: [restricted space]
site-safety:
  59: [dangerous trade, notifiable workplace, prohibition notice, scheduled trade, relevant safety training course]
  59I: [place of work, hazardous conditions, automatic guard, fixed guard, interlocking guard, trip guard, two-hand control device, dangerous part]
  59AF: [safety audit report, safety management, safety review report]
  59AE: [risk assessment report]
  509: [workplace, workplace code of practice]
  282: [partial incapacity, total incapacity, super typhoon, extreme conditions announcement]
plant-tools:
  59I: [prime mover, transmission machinery, mechanical equipment]
  59AC: [climber]
  354N: [gross vehicle weight]
temporary-works:
  59I: [tower working platform]
trades:
  583: [registered semi-skilled worker (provisional), registered skilled worker (provisional), levy inspector]
environment:
  499: [decommissioning, environmental impact, environmental impact assessment report, marine park, marine reserve, material change, site of cultural heritage, special wastes]
  354N: [designated waste disposal facility, exemption account, landfill charge, public fill charge, sorting charge]
  311R: [dusty materials, excluded work, regulatory work, main haul road]
civil-roads:
  28: [emergency excavation, nominated permittee, permittee]
  311R: [road construction work, road opening or resurfacing work, utility services]
land-planning:
  131: [interim development permission area, land owner, material change in the use of land or buildings, regulated area, Class A amendments, Class B amendments]
building-control:
  123: [design assumption, frontagers, habitation, oil storage installation, street]
  123A: [authorized persons’ register, geotechnical engineers’ register, inspectors’ register, structural engineers’ register]
  123F: [hotel building, single-household building, permitted percentage site coverage, cubical extent, access staircase, persons with ambulant disabilities]
  123N: [non-private garden, private garden]
  123Q: [inaccessible area]
structural:
  123Q: [designed distributed imposed load]
geotechnical:
  123: [groundwater drainage works]
  123A: [geotechnical design assumption]
  123Q: [minor retaining wall, cumulative adverse effect]
drainage-water:
  123: [sewage tunnel works]
  123I: [chemical closet fitment, latrine, latrine fitment, public channel, sub-soil water]
architecture-finishes:
  123Q: [chimney]
