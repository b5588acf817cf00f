- en: Lands Department
  zh: 地政總署
  abbreviations: [LandsD]
  definition: The department that disposes of, acquires, values, surveys and controls land for the Government.
  definitionZh: 負責政府的批地、徵地、估價、測繪及土地管制工作的部門。
  related: [district-lands-office, government-lease, land-resumption]
- en: District Lands Office
  zh: 分區地政處
  abbreviations: [DLO]
  synonyms: [District Lands Officer]
  zhSynonyms: [地政處, 地政專員]
  definition: A local office of the Lands Department that handles lease, tenancy and land control matters.
  definitionZh: 地政總署在各區處理地契、租約及土地管制事宜的辦事處。
  related: [lands-department, lease-modification]
- en: Land Registry
  zh: 土地註冊處
  abbreviations: [LR]
  site: [田土廳]
  mainland: [不动产登记中心]
  chapter: 344
  definition: The office that registers documents affecting land and provides land records for public search.
  definitionZh: 為影響土地的文件註冊，並提供土地紀錄供公眾查閱的部門。
  related: [land-search, memorial]
- en: Lands Tribunal
  zh: 土地審裁處
  definition: The tribunal that decides land compensation, compulsory sale, building management, rating and tenancy cases.
  definitionZh: 審理土地補償、強制售賣、建築物管理、差餉及租務案件的審裁處。
  related: [compulsory-sale, statutory-compensation]
- en: Planning Department
  zh: 規劃署
  abbreviations: [PlanD]
  definition: The department that prepares town plans, serves the Town Planning Board and acts against unauthorized development.
  definitionZh: 負責擬備規劃圖則、為城市規劃委員會提供服務及對違例發展執法的部門。
  related: [town-planning-board, outline-zoning-plan]
- en: Rating and Valuation Department
  zh: 差餉物業估價署
  abbreviations: [RVD]
  zhSynonyms: [差估署]
  definition: The department that assesses properties for rates and government rent and publishes property statistics.
  definitionZh: 為徵收差餉及地租評估物業，並公布物業統計數字的部門。
  related: [rates, rateable-value]
- en: government land
  zh: 政府土地
  synonyms: [Crown land]
  site: [官地]
  chapter: 131
  definition: Land that the Government holds and has not leased to a private owner.
  definitionZh: 由政府持有而沒有批租予私人業主的土地。
  related: [unleased-land, private-land, short-term-tenancy]
- en: private land
  zh: 私人土地
  synonyms: [leased land, private lot]
  zhSynonyms: [已批租土地, 私人地段]
  site: [私家地]
  definition: Land held by an owner under a government lease.
  definitionZh: 業主根據政府租契持有的土地。
  related: [government-lease, government-land]
- en: unleased land
  zh: 未批租土地
  chapter: 28
  definition: Land not held under a lease or similar grant, which may not be occupied or excavated without permission.
  definitionZh: 並非根據租契或類似批約持有的土地，未經准許不得佔用或挖掘。
  related: [government-land, excavation-permit]
- en: government lease
  zh: 政府租契
  synonyms: [Crown lease, land lease, lease]
  zhSynonyms: [地契, 官契, 土地契約]
  mainland: [土地使用权出让合同]
  definition: The lease under which the Government grants land for a term of years, with conditions on its use and development.
  definitionZh: 政府批出土地若干年期的租契，載有用途及發展方面的條件。
  related: [lease-conditions, lease-term, lease-modification]
- en: lease conditions
  zh: 地契條款
  synonyms: [lease covenants]
  zhSynonyms: [批地條款, 契約條款]
  definition: The general and special conditions of a land grant, controlling matters such as use, floor area, height and parking.
  definitionZh: 批地文件的一般及特別條款，管制用途、樓面面積、高度及泊車位等事宜。
  related: [government-lease, user-clause, certificate-of-compliance]
- en: conditions of sale
  zh: 賣地條件
  zhSynonyms: [賣地章程, 賣地條款]
  definition: The grant document for land sold by auction or tender.
  definitionZh: 以拍賣或招標方式出售土地的批地文件。
  related: [conditions-of-grant, land-sale-programme]
- en: conditions of grant
  zh: 批地條件
  zhSynonyms: [批地規約]
  definition: The grant document for land given by private treaty.
  definitionZh: 以私人協約方式批出土地的批地文件。
  related: [private-treaty-grant, conditions-of-sale]
- en: conditions of exchange
  zh: 換地條件
  zhSynonyms: [換地條款]
  definition: The grant document for a new lot given in return for land surrendered.
  definitionZh: 業主交還土地以換取新地段時所訂的批地文件。
  related: [land-exchange, surrender]
- en: lease term
  zh: 批租年期
  zhSynonyms: [地契年期, 土地年期]
  mainland: [土地使用年限]
  definition: The length of a government lease, normally 50 years for new grants.
  definitionZh: 政府租契的年期，新批土地一般為50年。
  related: [government-lease, lease-extension]
- en: lease extension
  zh: 地契續期
  synonyms: [lease renewal, extension of government lease]
  zhSynonyms: [續批, 續契]
  definition: Continuing a government lease beyond its expiry, generally for 50 years at an annual rent and without premium.
  definitionZh: 在政府租契屆滿後予以延續，一般續期50年，須每年繳納地租而毋須補地價。
  related: [lease-term, government-rent]
- en: lot
  zh: 地段
  synonyms: [land lot, lot number]
  zhSynonyms: [地段編號]
  mainland: [宗地, 地块]
  chapter: 545
  definition: A numbered parcel of land that is the subject of a government lease.
  definitionZh: 屬政府租契標的並有編號的一幅土地。
  related: [section-of-a-lot, inland-lot, demarcation-district]
- en: inland lot
  zh: 內地段
  abbreviations: [IL, KIL, NKIL]
  synonyms: [Kowloon Inland Lot, New Kowloon Inland Lot]
  zhSynonyms: [九龍內地段, 新九龍內地段]
  definition: A lot designation on Hong Kong Island and in Kowloon, originally for land without sea frontage.
  definitionZh: 香港島及九龍的地段名稱，原指不臨海的土地。
  related: [lot, town-lot]
- en: town lot
  zh: 市地段
  abbreviations: [TL]
  definition: A lot designation used in New Territories towns, as in Sha Tin Town Lot.
  definitionZh: 新界市鎮採用的地段名稱，例如沙田市地段。
  related: [lot, new-town]
- en: section of a lot
  zh: 地段分段
  synonyms: [subsection of a lot]
  zhSynonyms: [分段, 小分段]
  definition: A part carved out of a lot and identified by a letter, which may be divided again into numbered subsections.
  definitionZh: 從地段分割出來並以英文字母識別的部分，可再分為以數字識別的小分段。
  related: [remaining-portion, lot]
- en: remaining portion
  zh: 餘段
  abbreviations: [RP]
  definition: What is left of a lot or section after parts have been carved out.
  definitionZh: 地段或分段經分割後剩餘的部分。
  related: [section-of-a-lot, lot]
- en: land grant
  zh: 批地
  synonyms: [land disposal]
  zhSynonyms: [批出土地]
  mainland: [土地出让]
  definition: The Government's leasing of land by auction, tender or private treaty.
  definitionZh: 政府以拍賣、招標或私人協約方式批租土地。
  related: [government-lease, private-treaty-grant]
- en: land sale programme
  zh: 賣地計劃
  synonyms: [land sale list, land sale]
  zhSynonyms: [賣地表, 賣地]
  definition: The Government's annual list of sites that may be offered for sale.
  definitionZh: 政府每年公布可供出售用地的清單。
  related: [conditions-of-sale, land-auction]
- en: land auction
  zh: 土地拍賣
  zhSynonyms: [公開拍賣]
  site: [投地]
  definition: The public sale of a site to the highest bidder at or above the reserve.
  definitionZh: 把土地公開售予出價最高且不低於底價的競投者。
  related: [reserve-price, land-sale-programme]
- en: private treaty grant
  zh: 私人協約批地
  abbreviations: [PTG]
  zhSynonyms: [私人協約方式批地, 私人協約]
  mainland: [协议出让]
  definition: A direct grant of land without competition for a purpose supported by policy, such as a school or utility.
  definitionZh: 為學校或公用事業等獲政策支持的用途，不經競投而直接批出土地。
  related: [conditions-of-grant, land-premium]
- en: land exchange
  zh: 換地
  synonyms: [in-situ land exchange, surrender and regrant]
  zhSynonyms: [原址換地]
  mainland: [土地置换]
  definition: Surrendering land to the Government in return for a new lease with different boundaries or terms.
  definitionZh: 把土地交還政府，以換取界線或條款不同的新租契。
  related: [lease-modification, conditions-of-exchange, land-premium]
- en: lease modification
  zh: 契約修訂
  synonyms: [modification letter]
  zhSynonyms: [修訂地契, 修改地契, 土地契約修訂, 地契修訂]
  site: [改契]
  definition: An agreed change to lease conditions, usually on payment of a premium for any rise in land value.
  definitionZh: 經協議更改地契條款，通常須就土地增值補地價。
  related: [land-premium, land-exchange, before-and-after-valuation]
- en: land premium
  zh: 地價
  synonyms: [premium, premium payment]
  zhSynonyms: [補地價, 土地補價]
  site: [補價]
  mainland: [土地出让金]
  definition: The capital sum paid to the Government for a land grant, or for the value added by a modification or exchange.
  definitionZh: 就批地，或就契約修訂或換地帶來的增值，向政府繳付的一筆款項。
  related: [lease-modification, standard-rates, before-and-after-valuation]
- en: standard rates
  zh: 標準金額
  synonyms: [standard rates for charging premium]
  zhSynonyms: [標準金額補地價]
  definition: Published amounts per unit area that an applicant may choose in place of individual premium assessment in eligible cases.
  definitionZh: 政府公布的每單位面積金額，合資格個案的申請人可選用以代替逐宗評估地價。
  related: [land-premium, revitalisation-of-industrial-buildings]
- en: government rent
  zh: 地租
  synonyms: [Crown rent, ground rent]
  zhSynonyms: [地稅]
  definition: The annual rent due under a government lease, for many leases 3% of rateable value.
  definitionZh: 根據政府租契每年須繳的租金，不少租契按應課差餉租值的3%計算。
  related: [rates, rateable-value]
- en: rates
  zh: 差餉
  definition: A tax on property, charged quarterly as a percentage of its rateable value.
  definitionZh: 按物業應課差餉租值的某個百分率每季徵收的稅項。
  related: [rateable-value, government-rent]
- en: rateable value
  zh: 應課差餉租值
  abbreviations: [RV]
  definition: The estimated annual open market rent of a property at a set valuation date.
  definitionZh: 物業在指定估價日期於公開市場可得的估計全年租金。
  related: [rates, market-rent]
- en: building covenant
  zh: 建築規約
  abbreviations: [BC]
  synonyms: [building covenant period]
  zhSynonyms: [建築規約期限]
  definition: A lease condition requiring a minimum amount of development to be finished by a stated date.
  definitionZh: 規定須在指定日期前完成最低限度發展的地契條款。
  related: [lease-conditions, certificate-of-compliance]
- en: user clause
  zh: 用途條款
  synonyms: [user restriction]
  zhSynonyms: [用途限制]
  definition: The lease condition that limits what a lot and its buildings may be used for.
  definitionZh: 限制地段及其建築物用途的地契條款。
  related: [lease-conditions, short-term-waiver]
- en: unrestricted lease
  zh: 無限制地契
  synonyms: [virtually unrestricted lease]
  definition: An old government lease with almost no limits on use or development, apart from offensive trades.
  definitionZh: 除厭惡性行業外，對用途或發展幾乎不設限制的舊政府租契。
  related: [offensive-trades-clause, government-lease]
- en: offensive trades clause
  zh: 厭惡性行業條款
  synonyms: [offensive trade licence]
  definition: A clause in older leases that bars listed trades, including victualler and tavern keeper, without a licence.
  definitionZh: 舊地契中禁止未領牌照而經營所列行業的條款，當中包括食物供應及酒館。
  related: [unrestricted-lease, user-clause]
- en: design, disposition and height clause
  zh: 設計、規劃及高度條款
  abbreviations: [DDH]
  synonyms: [DDH clause, design and disposition clause]
  zhSynonyms: [設計及規劃條款]
  definition: A lease condition that makes the design, siting and height of buildings subject to the Director of Lands' approval.
  definitionZh: 規定建築物的設計、布局及高度須經地政總署署長批准的地契條款。
  related: [lease-conditions, master-layout-plan]
- en: non-building area
  zh: 非建築用地
  abbreviations: [NBA]
  zhSynonyms: [非建築範圍]
  definition: A part of a site that the lease or town plan requires to be kept free of buildings.
  definitionZh: 地契或規劃圖則規定不得興建建築物的地盤部分。
  related: [lease-conditions, air-ventilation-assessment]
- en: green area
  zh: 綠色範圍
  definition: Government land coloured green on a lease plan, which the grantee typically must form as a road or footpath and hand back.
  definitionZh: 地契圖則上以綠色標示的政府土地，承批人一般須把它建成道路或行人路後交還。
  related: [lease-conditions, certificate-of-compliance]
- en: government accommodation
  zh: 政府設施
  abbreviations: [GA]
  zhSynonyms: [政府樓宇, 政府地方]
  definition: Public facilities that a lease requires the developer to build and hand over to the Government.
  definitionZh: 地契規定發展商須興建並移交政府的公共設施。
  related: [lease-conditions, government-institution-or-community]
- en: master layout plan
  zh: 總綱發展藍圖
  abbreviations: [MLP]
  zhSynonyms: [總綱圖]
  definition: A plan of the uses, buildings, roads and phasing of a large site, required under its zoning or lease.
  definitionZh: 按地帶規定或地契要求擬備的圖則，顯示大型地盤的用途、建築物、道路及分期安排。
  related: [comprehensive-development-area, planning-brief]
- en: certificate of compliance
  zh: 合格證明書
  abbreviations: [CC]
  zhSynonyms: [完工證]
  site: [滿意紙]
  chapter: 621
  definition: The Lands Department's confirmation that the positive obligations in a land grant have been met.
  definitionZh: 地政總署確認批地文件內須履行的責任均已履行的證明書。
  related: [building-covenant, occupation-permit]
- en: short term tenancy
  zh: 短期租約
  abbreviations: [STT]
  definition: A temporary letting of government land, for uses such as car parks, storage or works areas.
  definitionZh: 把政府土地臨時出租作停車場、貯物或工地等用途的租約。
  related: [government-land, short-term-waiver]
- en: short term waiver
  zh: 短期豁免書
  abbreviations: [STW]
  synonyms: [temporary waiver]
  zhSynonyms: [豁免書]
  definition: A temporary relaxation of lease restrictions on private land, given for a fee.
  definitionZh: 收取費用以暫時放寬私人土地地契限制的文件。
  related: [user-clause, special-waiver]
- en: special waiver
  zh: 特別豁免書
  definition: A waiver that allows an entire industrial building to be converted to other uses for its remaining life or lease term.
  definitionZh: 容許整幢工業大廈在其餘下壽命或契約期內改作其他用途的豁免書。
  related: [revitalisation-of-industrial-buildings, short-term-waiver]
- en: no-objection letter
  zh: 不反對通知書
  synonyms: [letter of no objection]
  chapter: 621
  definition: A Lands Department letter stating that it does not object to a matter, such as occupation of a completed New Territories development.
  definitionZh: 地政總署表示不反對某事項的函件，例如不反對佔用已落成的新界發展項目。
  related: [certificate-of-compliance, small-house]
- en: government land allocation
  zh: 政府撥地
  abbreviations: [GLA, TGLA]
  synonyms: [temporary government land allocation]
  zhSynonyms: [臨時政府撥地]
  mainland: [土地划拨]
  definition: The setting aside of government land for a department's permanent or temporary use.
  definitionZh: 把政府土地撥予部門作永久或臨時用途。
  related: [government-land, short-term-tenancy]
- en: surrender
  zh: 交還土地
  synonyms: [deed of surrender]
  zhSynonyms: [交回土地]
  definition: An owner's voluntary return of leased land to the Government.
  definitionZh: 業主自願把已批租土地交回政府。
  related: [land-exchange, land-resumption]
- en: lease enforcement
  zh: 執行契約條款
  synonyms: [breach of lease conditions]
  zhSynonyms: [執行地契條款]
  definition: Action by the Government as landlord against a breach of lease, from a registered warning letter to re-entry.
  definitionZh: 政府以地主身分對違契採取的行動，由把警告信註冊以至重收土地。
  related: [re-entry, vesting-notice, encumbrance]
- en: vesting notice
  zh: 轉歸通知
  zhSynonyms: [轉歸通知書]
  definition: A notice that transfers a defaulting owner's interest in a multi-owner building to The Financial Secretary Incorporated.
  definitionZh: 把違契業主在多業權建築物中的權益轉歸財政司司長法團的通知。
  related: [lease-enforcement, undivided-share]
- en: land search
  zh: 土地查冊
  synonyms: [title search]
  site: [查冊]
  definition: An inspection of the land register to find a property's owners and registered encumbrances.
  definitionZh: 查閱土地登記冊，以得知物業的業主及已註冊的產權負擔。
  related: [land-registry, encumbrance]
- en: memorial
  zh: 註冊摘要
  synonyms: [memorial number]
  definition: The summary form lodged with a document for registration at the Land Registry.
  definitionZh: 把文件送交土地註冊處註冊時一併提交的摘要表格。
  related: [land-registry, land-search]
- en: encumbrance
  zh: 產權負擔
  synonyms: [incumbrance]
  site: [釘契]
  mainland: [权利负担]
  definition: A right or liability attached to a property, such as a mortgage, charge or registered building order.
  definitionZh: 附於物業的權利或責任，例如按揭、押記或已註冊的建築物命令。
  related: [land-search, mortgage]
- en: title deed
  zh: 業權契據
  synonyms: [title deeds]
  zhSynonyms: [樓契, 屋契]
  definition: A document in the chain of transactions that proves ownership of a property.
  definitionZh: 證明物業業權的一連串交易文件之一。
  related: [assignment, land-search]
- en: easement
  zh: 地役權
  definition: A right over another's land for the benefit of one's own, such as passage, support or drainage.
  definitionZh: 為本身土地的利益而在他人土地上享有的權利，例如通行、承托或排水。
  related: [right-of-way, wayleave]
- en: right of way
  zh: 通行權
  abbreviations: [ROW]
  zhSynonyms: [路權]
  definition: A right to pass over land that belongs to someone else.
  definitionZh: 經過他人土地的權利。
  related: [easement, wayleave]
- en: wayleave
  zh: 通行權
  zhSynonyms: [通行許可]
  definition: Permission to lay and keep pipes, cables or similar installations across another's land.
  definitionZh: 在他人土地上敷設並保留喉管、電纜或類似裝置的許可。
  related: [easement, right-of-way]
- en: adverse possession
  zh: 逆權管有
  synonyms: [squatter's title]
  zhSynonyms: [逆權侵佔]
  definition: Occupying land without consent for so long that the owner loses the right to recover it.
  definitionZh: 未經同意長期佔用土地，以致業主喪失收回土地的權利。
  related: [limitation-period, title-deed]
- en: mortgage
  zh: 按揭
  synonyms: [legal charge]
  zhSynonyms: [法定押記]
  mainland: [抵押]
  chapter: 545
  definition: Security over property given for a loan.
  definitionZh: 為取得貸款而以物業作出的抵押。
  related: [encumbrance, land-search]
- en: tenancy agreement
  zh: 租約
  synonyms: [tenancy]
  zhSynonyms: [租賃協議]
  mainland: [租赁合同]
  definition: A contract that lets premises to a tenant for a period at a rent.
  definitionZh: 把處所在一段期間內租予租客並收取租金的合約。
  related: [market-rent, vacant-possession]
- en: vacant possession
  zh: 空置管有權
  abbreviations: [VP]
  zhSynonyms: [空置情況下交出管有權]
  site: [交吉]
  definition: Possession of a property free of occupants, tenancies and belongings.
  definitionZh: 在沒有佔用人、租約及雜物的狀況下管有物業。
  related: [tenancy-agreement, agreement-for-sale-and-purchase]
- en: undivided share
  zh: 不分割份數
  zhSynonyms: [不可分割份數, 業權份數]
  definition: A share in a whole lot and building, held with the right to exclusive use of a unit.
  definitionZh: 在整個地段及建築物中所佔的份數，連同獨有使用某單位的權利。
  related: [deed-of-mutual-covenant, compulsory-sale]
- en: town planning
  zh: 城市規劃
  synonyms: [urban planning]
  zhSynonyms: [城規]
  mainland: [城乡规划, 国土空间规划]
  definition: Guiding and controlling land use and development for the community's health, safety, convenience and welfare.
  definitionZh: 為社區的衞生、安全、便利及福利而引導和管制土地用途及發展。
  related: [town-planning-board, outline-zoning-plan, zoning]
- en: town planner
  zh: 城市規劃師
  abbreviations: [RPP]
  synonyms: [planner, registered professional planner]
  zhSynonyms: [規劃師, 註冊專業規劃師]
  definition: A professional who prepares plans and planning studies and makes or assesses planning applications.
  definitionZh: 擬備圖則及規劃研究，並提出或評審規劃申請的專業人士。
  related: [town-planning, section-16-application]
- en: Town Planning Board
  zh: 城市規劃委員會
  abbreviations: [TPB]
  zhSynonyms: [城規會]
  definition: The statutory body that prepares statutory plans and decides planning applications.
  definitionZh: 負責擬備法定圖則及審批規劃申請的法定組織。
  related: [outline-zoning-plan, planning-permission]
- en: Town Planning Ordinance
  zh: 城市規劃條例
  abbreviations: [TPO]
  synonyms: [Cap. 131]
  zhSynonyms: [城規條例]
  definition: The Ordinance (Cap. 131) that governs plan-making, planning permission and enforcement.
  definitionZh: 規管製圖、規劃許可及執行管制的條例，即香港法例第131章。
  related: [town-planning-board, unauthorized-development]
- en: Town Planning Appeal Board
  zh: 城市規劃上訴委員會
  abbreviations: [TPAB]
  zhSynonyms: [上訴委員會（城市規劃）]
  definition: The independent body that hears appeals against the Town Planning Board's review decisions.
  definitionZh: 聆訊針對城市規劃委員會覆核決定的上訴的獨立組織。
  related: [section-17-review, town-planning-board]
- en: outline zoning plan
  zh: 分區計劃大綱圖
  abbreviations: [OZP]
  synonyms: [statutory plan]
  zhSynonyms: [大綱圖, 法定圖則]
  mainland: [控制性详细规划]
  definition: A statutory plan showing a district's land use zones and main roads, with Notes on permitted uses and restrictions.
  definitionZh: 顯示某區土地用途地帶及主要道路的法定圖則，附有列明准許用途及限制的《註釋》。
  related: [zoning, column-1-use, column-2-use]
- en: development permission area
  zh: 發展審批地區
  abbreviations: [DPA]
  synonyms: [DPA plan]
  zhSynonyms: [發展審批地區圖]
  chapter: 131
  definition: A mainly rural area placed under interim statutory planning control, where unauthorized development can be enforced against.
  definitionZh: 受中期法定規劃管制的地區，主要位於鄉郊，當局可對區內的違例發展執法。
  related: [unauthorized-development, outline-zoning-plan]
- en: draft plan
  zh: 草圖
  synonyms: [draft outline zoning plan]
  zhSynonyms: [分區計劃大綱草圖]
  definition: A new or amended statutory plan that has been exhibited to the public but not yet approved.
  definitionZh: 已向公眾展示但尚未獲核准的新訂或經修訂法定圖則。
  related: [approved-plan, representation]
- en: approved plan
  zh: 核准圖
  synonyms: [approved outline zoning plan]
  zhSynonyms: [分區計劃大綱核准圖]
  chapter: 131
  definition: In town planning, a statutory plan approved by the Chief Executive in Council.
  definitionZh: 在城市規劃中，指經行政長官會同行政會議核准的法定圖則。
  related: [draft-plan, outline-zoning-plan]
- en: outline development plan
  zh: 發展大綱圖
  abbreviations: [ODP, RODP]
  synonyms: [recommended outline development plan]
  zhSynonyms: [建議發展大綱圖]
  definition: A non-statutory departmental plan, more detailed than the zoning plan, that guides land disposal and public works.
  definitionZh: 較分區計劃大綱圖詳細的非法定部門圖則，用以指導批地及工務工程。
  related: [outline-zoning-plan, new-development-area]
- en: Hong Kong Planning Standards and Guidelines
  zh: 香港規劃標準與準則
  abbreviations: [HKPSG]
  definition: The government manual of criteria for the scale and location of land uses and facilities, including density and parking.
  definitionZh: 訂明各類土地用途及設施的規模和位置準則的政府手冊，包括密度及泊車位標準。
  related: [town-planning, urban-design]
- en: zoning
  zh: 土地用途地帶
  synonyms: [land use zoning, zone]
  zhSynonyms: [規劃用途, 用途分區]
  mainland: [用地性质]
  definition: The designation of land on a plan for particular uses and intensity of development.
  definitionZh: 在圖則上把土地劃作特定用途並訂定發展密度。
  related: [outline-zoning-plan, rezoning]
- en: land use
  zh: 土地用途
  mainland: [土地利用]
  definition: The purpose for which land is used or planned.
  definitionZh: 土地現時或規劃作何種用途。
  related: [zoning, user-clause]
- en: Column 1 use
  zh: 第一欄用途
  synonyms: [always permitted use]
  zhSynonyms: [經常准許的用途]
  definition: A use that a zone's Notes allow without planning permission.
  definitionZh: 地帶《註釋》訂明毋須申請規劃許可的用途。
  related: [column-2-use, outline-zoning-plan]
- en: Column 2 use
  zh: 第二欄用途
  definition: A use that may be allowed in a zone only on application to the Town Planning Board.
  definitionZh: 須先向城市規劃委員會申請，才可能在某地帶獲准的用途。
  related: [column-1-use, section-16-application]
- en: planning permission
  zh: 規劃許可
  synonyms: [planning approval]
  mainland: [规划许可证]
  definition: The Town Planning Board's consent to a use or development, often with conditions and a time limit.
  definitionZh: 城市規劃委員會對某用途或發展給予的批准，往往附帶條件及期限。
  related: [section-16-application, approval-condition]
- en: section 16 application
  zh: 第16條申請
  abbreviations: [s16, s.16]
  synonyms: [planning application]
  zhSynonyms: [規劃申請, 第16條規劃申請]
  definition: An application for planning permission under the Town Planning Ordinance.
  definitionZh: 根據《城市規劃條例》提出的規劃許可申請。
  related: [planning-permission, section-17-review, column-2-use]
- en: rezoning
  zh: 改劃土地用途
  abbreviations: [s12A, s.12A]
  synonyms: [section 12A application, amendment of plan]
  zhSynonyms: [改劃, 第12A條申請, 修訂圖則申請]
  mainland: [调规]
  definition: Changing a site's zoning on a statutory plan, on the Board's initiative or on application.
  definitionZh: 由城市規劃委員會主動或應申請更改某用地在法定圖則上的地帶。
  related: [zoning, draft-plan]
- en: section 17 review
  zh: 第17條覆核
  abbreviations: [s17, s.17]
  synonyms: [planning review]
  zhSynonyms: [規劃覆核]
  definition: The Town Planning Board's reconsideration of a refusal or of conditions at the applicant's request.
  definitionZh: 城市規劃委員會應申請人要求，重新考慮拒絕申請的決定或所施加的條件。
  related: [section-16-application, town-planning-appeal-board]
- en: representation
  zh: 申述
  zhSynonyms: [申述書]
  definition: A written submission supporting or opposing a draft plan during its exhibition.
  definitionZh: 在草圖展示期內提交以表示支持或反對的書面意見。
  related: [draft-plan, town-planning-board]
- en: approval condition
  zh: 規劃許可附帶條件
  synonyms: [planning condition]
  zhSynonyms: [附帶條件]
  definition: A requirement attached to planning permission, such as submitting and carrying out a drainage proposal.
  definitionZh: 附加於規劃許可的要求，例如提交並落實排水建議。
  related: [planning-permission, section-16-application]
- en: minor relaxation
  zh: 略為放寬限制
  zhSynonyms: [略為放寬]
  definition: A small increase over a plan's plot ratio, height or similar limit, allowed on application.
  definitionZh: 經申請獲准輕微超出圖則所訂的地積比率、高度或類似限制。
  related: [building-height-restriction, plot-ratio]
- en: planning brief
  zh: 規劃大綱
  mainland: [规划设计条件]
  definition: A statement of the planning aims, development parameters and design requirements for one site.
  definitionZh: 列明某用地的規劃目標、發展參數及設計要求的文件。
  related: [master-layout-plan, comprehensive-development-area]
- en: planning intention
  zh: 規劃意向
  definition: The stated purpose of a zone, against which applications are judged.
  definitionZh: 某地帶的既定目的，是審批申請的依據。
  related: [zoning, planning-permission]
- en: building height restriction
  zh: 建築物高度限制
  abbreviations: [BHR]
  synonyms: [height limit]
  zhSynonyms: [高度限制, 高限]
  mainland: [建筑限高]
  definition: A limit on height in a plan or lease, given in storeys, metres or metres above Principal Datum.
  definitionZh: 圖則或地契所訂的高度上限，以層數、米或主水平基準以上米數表示。
  related: [minor-relaxation, outline-zoning-plan]
- en: comprehensive development area
  zh: 綜合發展區
  abbreviations: [CDA]
  definition: A zone that must be developed as a whole under a master layout plan approved by the Town Planning Board.
  definitionZh: 須按城市規劃委員會核准的總綱發展藍圖作整體發展的地帶。
  related: [master-layout-plan, planning-brief]
- en: green belt
  zh: 綠化地帶
  abbreviations: [GB]
  zhSynonyms: [綠化帶]
  definition: A zone that limits urban sprawl with natural features and carries a general presumption against development.
  definitionZh: 以天然地理環境限制市區擴展的地帶，一般推定不宜進行發展。
  related: [conservation-area, rezoning]
- en: government, institution or community
  zh: 政府、機構或社區
  abbreviations: [GIC, G/IC]
  definition: A zone for public and community facilities such as schools, hospitals and government offices.
  definitionZh: 供學校、醫院及政府辦公室等公共及社區設施使用的地帶。
  related: [zoning, government-accommodation]
- en: village type development
  zh: 鄉村式發展
  synonyms: [V zone]
  definition: A zone covering recognised villages and land for their expansion, mainly with small houses.
  definitionZh: 涵蓋認可鄉村及其擴展用地的地帶，主要供興建小型屋宇。
  related: [small-house, village-environs]
- en: other specified uses
  zh: 其他指定用途
  abbreviations: [OU, OU(B)]
  definition: A zone for the particular purpose annotated on the plan, such as business or a railway depot.
  definitionZh: 供圖則上註明的特定用途使用的地帶，例如商貿或鐵路車廠。
  related: [zoning, outline-zoning-plan]
- en: residential zone
  zh: 住宅地帶
  abbreviations: [R(A), R(B), R(C)]
  synonyms: [Residential (Group A)]
  zhSynonyms: [住宅（甲類）, 住宅用地]
  mainland: [居住用地]
  definition: A zone for housing, in which Groups A, B and C denote high, medium and low density.
  definitionZh: 供住宅發展的地帶，甲、乙及丙類分別代表高、中及低密度。
  related: [zoning, plot-ratio]
- en: conservation area
  zh: 自然保育區
  abbreviations: [CA]
  chapter: 499
  definition: A zone that protects natural landscape or ecology, where development is generally not allowed.
  definitionZh: 保護天然景觀或生態的地帶，一般不准進行發展。
  related: [green-belt, country-park]
- en: country park
  zh: 郊野公園
  chapter: 499
  definition: Countryside designated by law for conservation and recreation, where works need the consent of its Authority.
  definitionZh: 依法指定作保育及康樂用途的郊野地區，在內進行工程須獲郊野公園及海岸公園管理局同意。
  related: [conservation-area, green-belt]
- en: existing use
  zh: 現有用途
  chapter: 131
  definition: A use that was in place before statutory planning control first applied and may therefore continue.
  definitionZh: 在法定規劃管制首次實施前已存在，因而可以繼續的用途。
  related: [unauthorized-development, development-permission-area]
- en: unauthorized development
  zh: 違例發展
  abbreviations: [UD]
  synonyms: [unauthorised development]
  chapter: 131
  definition: Development in an area subject to planning enforcement that is not an existing use, permitted by the plan or approved.
  definitionZh: 在受規劃執管的地區內，既非現有用途、亦非圖則准許或已獲許可的發展。
  related: [enforcement-notice, reinstatement-notice]
- en: enforcement notice
  zh: 強制執行通知書
  abbreviations: [EN]
  definition: A Planning Authority notice requiring an unauthorized development to be discontinued by a stated date.
  definitionZh: 規劃事務監督要求在指定日期前中止違例發展的通知書。
  related: [unauthorized-development, reinstatement-notice]
- en: reinstatement notice
  zh: 恢復原狀通知書
  abbreviations: [RN]
  definition: A Planning Authority notice requiring land to be restored, for example by removing fill and grassing it.
  definitionZh: 規劃事務監督要求把土地恢復原狀的通知書，例如移走填料並植草。
  related: [enforcement-notice, unauthorized-development]
- en: air ventilation assessment
  zh: 空氣流通評估
  abbreviations: [AVA]
  definition: A study of how a development affects wind at pedestrian level, by expert review, simulation or wind tunnel.
  definitionZh: 以專家評估、電腦模擬或風洞測試，研究發展項目對行人水平風環境的影響。
  related: [urban-design, non-building-area]
- en: visual impact assessment
  zh: 視覺影響評估
  abbreviations: [VIA]
  definition: A study, usually with photomontages, of how a development changes views from public places.
  definitionZh: 通常以電腦合成照片研究發展項目如何改變從公眾地點所見的景觀。
  related: [urban-design, building-height-restriction]
- en: urban design
  zh: 城市設計
  definition: Shaping the form of buildings, streets and public spaces at the scale of a district.
  definitionZh: 在地區層面塑造建築物、街道及公共空間的形態。
  related: [town-planning, visual-impact-assessment]
- en: new town
  zh: 新市鎮
  mainland: [新城]
  definition: A planned town in the New Territories with its own housing, jobs and services, such as Sha Tin.
  definitionZh: 在新界規劃興建、備有房屋、就業及服務設施的市鎮，例如沙田。
  related: [new-development-area, town-lot]
- en: new development area
  zh: 新發展區
  abbreviations: [NDA]
  definition: A large area comprehensively planned for urban growth, such as Kwu Tung North or Hung Shui Kiu.
  definitionZh: 為市區擴展而全面規劃的大片地區，例如古洞北或洪水橋。
  related: [northern-metropolis, land-resumption]
- en: Northern Metropolis
  zh: 北部都會區
  abbreviations: [NM]
  zhSynonyms: [北都, 北都區]
  definition: The strategic development region covering the Yuen Long and North districts along the Shenzhen boundary.
  definitionZh: 毗鄰深圳、涵蓋元朗區及北區的策略性發展區域。
  related: [new-development-area, brownfield-site]
- en: brownfield site
  zh: 棕地
  synonyms: [brownfield]
  definition: In Hong Kong, former farmland in the New Territories now used for storage, logistics, workshops or similar operations.
  definitionZh: 在香港指已改作貯物、物流或工場等用途的新界前農地。
  related: [open-storage, agricultural-land]
- en: open storage
  zh: 露天貯物
  abbreviations: [OS]
  zhSynonyms: [露天倉, 露天貯物場]
  definition: Use of largely uncovered land to keep goods such as building materials, vehicles or plant.
  definitionZh: 在大致無蓋的土地上存放建築物料、車輛或機械等貨物的用途。
  related: [brownfield-site, unauthorized-development]
- en: public consultation
  zh: 公眾諮詢
  synonyms: [public engagement]
  zhSynonyms: [公眾參與]
  definition: Seeking the views of the public and local bodies on a proposal before it is decided.
  definitionZh: 在作出決定前就建議徵詢公眾及地區組織的意見。
  related: [representation, gazettal]
- en: Protection of the Harbour Ordinance
  zh: 保護海港條例
  abbreviations: [PHO]
  synonyms: [Cap. 531]
  definition: The Ordinance (Cap. 531) that protects Victoria Harbour by controlling reclamation within it.
  definitionZh: 藉管制填海以保護維多利亞港的條例，即香港法例第531章。
  related: [reclamation, gazettal]
- en: land resumption
  zh: 收回土地
  synonyms: [resumption, land acquisition, compulsory acquisition]
  zhSynonyms: [收地, 徵地, 徵用土地]
  mainland: [土地征收, 征地]
  definition: The Government's compulsory taking back of private land under statute, with compensation.
  definitionZh: 政府依法強制收回私人土地並給予補償。
  related: [lands-resumption-ordinance, statutory-compensation, ex-gratia-allowance]
- en: Lands Resumption Ordinance
  zh: 收回土地條例
  abbreviations: [LRO]
  synonyms: [Cap. 124]
  definition: The Ordinance (Cap. 124) under which land is resumed for a public purpose and compensation is assessed.
  definitionZh: 據以收回土地作公共用途及評定補償的條例，即香港法例第124章。
  related: [land-resumption, public-purpose]
- en: public purpose
  zh: 公共用途
  mainland: [公共利益]
  definition: A purpose that justifies resumption, such as public housing or a new development area.
  definitionZh: 可據以收回土地的用途，例如公營房屋或新發展區。
  related: [land-resumption, lands-resumption-ordinance]
- en: reversion
  zh: 復歸
  synonyms: [date of reversion]
  zhSynonyms: [復歸政府, 復歸日期]
  definition: The passing of ownership back to the Government when a resumption notice expires.
  definitionZh: 收地通知期屆滿時，土地業權歸還政府。
  related: [land-resumption, statutory-compensation]
- en: statutory compensation
  zh: 法定補償
  synonyms: [land compensation]
  zhSynonyms: [收地賠償]
  mainland: [征收补偿]
  definition: Compensation that the law gives for land or rights taken, decided by the Lands Tribunal if not agreed.
  definitionZh: 因土地或權利被收回而依法應得的補償；如未能達成協議，由土地審裁處裁定。
  related: [ex-gratia-allowance, lands-tribunal]
- en: ex gratia allowance
  zh: 特惠津貼
  abbreviations: [EGA]
  synonyms: [ex gratia compensation]
  zhSynonyms: [特惠補償]
  definition: A non-statutory payment at set rates to owners, occupiers or businesses affected by resumption or clearance.
  definitionZh: 按既定津貼率向受收地或清拆影響的業主、佔用人或經營者發放的非法定款項。
  related: [zonal-compensation-system, statutory-compensation]
- en: zonal compensation system
  zh: 分區補償制度
  synonyms: [ex gratia zonal compensation system]
  zhSynonyms: [特惠分區補償制度]
  definition: The scheme of standard ex gratia rates offered for resumed New Territories land, graded by the purpose or location of the resumption.
  definitionZh: 就收回新界土地提供標準特惠補償率的制度，按收地的目的或位置分級。
  related: [ex-gratia-allowance, agricultural-land]
- en: disturbance payment
  zh: 騷擾補償金
  synonyms: [disturbance compensation]
  chapter: 370
  definition: Compensation for removal expenses and business loss caused by being displaced from land.
  definitionZh: 就被迫遷離土地所引致的搬遷開支及業務損失給予的補償。
  related: [statutory-compensation, land-resumption]
- en: home purchase allowance
  zh: 自置居所津貼
  abbreviations: [HPA]
  definition: An ex gratia sum that, with market value, lets a displaced owner-occupier buy a notional seven-year-old flat nearby.
  definitionZh: 在市值以外發放的特惠款項，讓受影響的自住業主可在附近購買假設樓齡七年的單位。
  related: [urban-renewal-authority, ex-gratia-allowance]
- en: injurious affection
  zh: 損害性影響
  definition: A fall in the value of retained land caused by works on, or the use of, land that was taken.
  definitionZh: 因被收回土地上的工程或用途，令餘下土地的價值下降。
  related: [statutory-compensation, land-resumption]
- en: land clearance
  zh: 土地清拆
  synonyms: [clearance]
  zhSynonyms: [清拆行動]
  mainland: [拆迁]
  definition: Removing occupants and structures from land needed for development.
  definitionZh: 遷走發展所需土地上的佔用人並拆除構築物。
  related: [freezing-survey, rehousing]
- en: freezing survey
  zh: 凍結登記
  synonyms: [pre-clearance survey]
  zhSynonyms: [清拆前登記, 凍結人口調查]
  definition: A record of occupants and structures made when a project is announced, which fixes eligibility for compensation and rehousing.
  definitionZh: 項目公布時對佔用人及構築物所作的登記，用以確定補償及安置資格。
  related: [land-clearance, rehousing]
- en: rehousing
  zh: 安置
  zhSynonyms: [調遷]
  site: [上樓]
  mainland: [拆迁安置]
  definition: Providing replacement homes for eligible households displaced by clearance or redevelopment.
  definitionZh: 為受清拆或重建影響的合資格住戶提供替代居所。
  related: [freezing-survey, public-rental-housing]
- en: gazettal
  zh: 刊憲
  synonyms: [gazette, gazetting]
  zhSynonyms: [刊登憲報]
  definition: Publication of a plan, scheme or notice in the Government Gazette, often starting an objection period.
  definitionZh: 在政府憲報刊登圖則、計劃或公告，反對期往往由此開始。
  related: [draft-plan, land-resumption]
- en: urban renewal
  zh: 市區更新
  synonyms: [urban regeneration]
  zhSynonyms: [市區重建]
  mainland: [城市更新, 旧城改造]
  definition: Improving old urban areas through redevelopment, rehabilitation, preservation and revitalisation.
  definitionZh: 透過重建、復修、保育及活化改善舊區。
  related: [urban-renewal-authority, redevelopment]
- en: Urban Renewal Authority
  zh: 市區重建局
  abbreviations: [URA]
  zhSynonyms: [市建局]
  definition: The statutory body that redevelops old districts and supports building rehabilitation.
  definitionZh: 負責重建舊區及支援樓宇復修的法定機構。
  related: [urban-renewal, home-purchase-allowance]
- en: redevelopment
  zh: 重建
  zhSynonyms: [重新發展, 拆卸重建]
  definition: Replacing the existing buildings on a site with new ones.
  definitionZh: 以新建築物取代土地上的現有建築物。
  related: [compulsory-sale, redevelopment-value]
- en: compulsory sale
  zh: 強制售賣
  synonyms: [order for sale, compulsory sale for redevelopment]
  zhSynonyms: [強拍, 強制拍賣, 售賣令]
  definition: The sale of a whole lot for redevelopment, ordered by the Lands Tribunal on the majority owner's application.
  definitionZh: 土地審裁處應多數份數擁有人的申請，命令出售整個地段以作重新發展。
  related: [majority-owner, minority-owner, reserve-price]
- en: majority owner
  zh: 多數份數擁有人
  site: [大業主]
  chapter: 545
  definition: The person or group holding enough undivided shares in a lot to apply for compulsory sale.
  definitionZh: 持有地段足夠不分割份數，可申請強制售賣的人士。
  related: [minority-owner, compulsory-sale]
- en: minority owner
  zh: 少數份數擁有人
  site: [小業主]
  chapter: 545
  definition: An owner of shares in a lot who is not among the applicants for its compulsory sale.
  definitionZh: 擁有地段份數而並非強制售賣申請人的業主。
  related: [majority-owner, compulsory-sale]
- en: reserve price
  zh: 底價
  mainland: [保留价]
  definition: The lowest price at which land may be sold at an auction or tender.
  definitionZh: 土地在拍賣或招標中可售出的最低價格。
  related: [land-auction, compulsory-sale]
- en: revitalisation of industrial buildings
  zh: 活化工廈
  synonyms: [wholesale conversion]
  zhSynonyms: [工廈活化, 整幢改裝]
  definition: Policy measures that encourage older industrial buildings to be converted or redeveloped.
  definitionZh: 鼓勵較舊工業大廈改裝或重建的政策措施。
  related: [special-waiver, standard-rates]
- en: declared monument
  zh: 法定古蹟
  zhSynonyms: [法定古跡, 古蹟]
  mainland: [文物保护单位]
  definition: A building or site protected under the Antiquities and Monuments Ordinance, where works need a permit.
  definitionZh: 受《古物及古蹟條例》保護的建築物或地點，進行工程須領有許可證。
  related: [graded-historic-building, antiquities-and-monuments-office]
- en: graded historic building
  zh: 已評級歷史建築
  synonyms: [historic building, Grade 1 historic building]
  zhSynonyms: [歷史建築, 一級歷史建築]
  definition: A building given Grade 1, 2 or 3 for heritage value, an administrative status without statutory protection.
  definitionZh: 按文物價值評為一級、二級或三級的建築物；評級屬行政性質，不帶法定保護。
  related: [declared-monument, heritage-impact-assessment]
- en: heritage impact assessment
  zh: 文物影響評估
  abbreviations: [HIA]
  definition: A study of a project's effect on heritage sites and of the measures to reduce it.
  definitionZh: 研究工程對文物地點的影響及緩解措施的評估。
  related: [antiquities-and-monuments-office, graded-historic-building]
- en: Antiquities and Monuments Office
  zh: 古物古蹟辦事處
  abbreviations: [AMO]
  zhSynonyms: [古蹟辦]
  definition: The government office responsible for protecting historic buildings and archaeological sites.
  definitionZh: 負責保護歷史建築及考古遺址的政府辦事處。
  related: [declared-monument, heritage-impact-assessment]
- en: Housing Authority
  zh: 香港房屋委員會
  abbreviations: [HA, HKHA]
  synonyms: [Hong Kong Housing Authority]
  zhSynonyms: [房委會, 房屋委員會]
  definition: The statutory body that plans, builds and manages most public housing, acting through the Housing Department.
  definitionZh: 負責規劃、興建及管理大部分公營房屋的法定機構，由房屋署執行其工作。
  related: [public-rental-housing, home-ownership-scheme, housing-department]
- en: Hong Kong Housing Society
  zh: 香港房屋協會
  abbreviations: [HKHS, HS]
  synonyms: [Housing Society]
  zhSynonyms: [房協]
  definition: An independent non-profit body that builds rental estates, subsidised sale flats and housing for the elderly.
  definitionZh: 興建出租屋邨、資助出售房屋及長者房屋的獨立非牟利機構。
  related: [housing-authority, public-rental-housing]
- en: public rental housing
  zh: 公共租住房屋
  abbreviations: [PRH]
  synonyms: [public housing]
  zhSynonyms: [公屋, 公共房屋, 公營房屋]
  mainland: [公租房]
  definition: Subsidised flats let to low-income households who meet income and asset limits.
  definitionZh: 租予符合入息及資產限額的低收入家庭的資助單位。
  related: [housing-authority, home-ownership-scheme]
- en: Home Ownership Scheme
  zh: 居者有其屋計劃
  abbreviations: [HOS]
  synonyms: [subsidised sale flat]
  zhSynonyms: [居屋, 資助出售房屋]
  definition: The Housing Authority's scheme for selling flats below market price, with restrictions on resale.
  definitionZh: 房屋委員會以低於市價出售單位的計劃，單位受轉讓限制。
  related: [housing-authority, green-form-subsidised-home-ownership-scheme]
- en: Green Form Subsidised Home Ownership Scheme
  zh: 綠表置居計劃
  abbreviations: [GSH]
  zhSynonyms: [綠置居]
  definition: A scheme that sells flats at a deeper discount to public housing tenants and other Green Form applicants.
  definitionZh: 以較大折扣向公屋租戶及其他綠表申請人出售單位的計劃。
  related: [home-ownership-scheme, public-rental-housing]
- en: subdivided unit
  zh: 分間單位
  abbreviations: [SDU]
  synonyms: [subdivided flat]
  zhSynonyms: [分間樓宇單位]
  site: [劏房]
  definition: One of several small dwellings formed by partitioning a flat for separate letting.
  definitionZh: 把一個單位分間成多個供獨立出租的細小居所之一。
  related: [basic-housing-unit, tenement-building]
- en: basic housing unit
  zh: 簡樸房
  abbreviations: [BHU]
  definition: A subdivided unit recognised as meeting minimum standards for size, fire safety, ventilation and sanitation.
  definitionZh: 獲認證符合面積、消防安全、通風及衞生等最低標準的分間單位。
  related: [subdivided-unit, public-rental-housing]
- en: housing estate
  zh: 屋邨
  synonyms: [estate]
  zhSynonyms: [屋苑, 屋村]
  mainland: [住宅小区]
  chapter: 283
  definition: A group of residential blocks planned and managed together with shared facilities. Chinese calls a public estate 屋邨 and usually a private one 屋苑.
  definitionZh: 一併規劃及管理並設有共用設施的一組住宅樓宇；公營的稱屋邨，私人的一般稱屋苑。
  related: [public-rental-housing, deed-of-mutual-covenant]
- en: tenement building
  zh: 唐樓
  synonyms: [tong lau, tenement house, Chinese tenement]
  definition: An older low-rise walk-up block, typically with shops at street level and homes above.
  definitionZh: 沒有升降機的舊式低層樓宇，一般地下為商舖，樓上為住宅。
  related: [urban-renewal, subdivided-unit]
- en: saleable area
  zh: 實用面積
  abbreviations: [SA]
  synonyms: [salable area]
  mainland: [套内建筑面积]
  chapter: 621
  definition: The floor area of a home including its balcony, utility platform and verandah, but not common parts or items such as bay windows.
  definitionZh: 住宅單位的樓面面積，包括露台、工作平台及陽台，但不包括公用部分及窗台等項目。
  related: [sales-brochure, gross-floor-area]
- en: sales brochure
  zh: 售樓說明書
  zhSynonyms: [樓書]
  chapter: 621
  definition: The document of prescribed facts and plans that a vendor must publish before selling first-hand homes.
  definitionZh: 賣方出售一手住宅前須公布的文件，載有訂明的資料及圖則。
  related: [saleable-area, uncompleted-flat]
- en: pre-sale consent
  zh: 預售樓花同意書
  synonyms: [Consent Scheme]
  zhSynonyms: [預售同意書, 預售樓花同意方案]
  mainland: [商品房预售许可证]
  definition: The Director of Lands' permission, where the lease requires it, to sell units before the development is complete.
  definitionZh: 地政總署署長按地契規定，准許在發展項目落成前出售單位的同意書。
  related: [uncompleted-flat, certificate-of-compliance]
- en: uncompleted flat
  zh: 樓花
  synonyms: [off-plan property]
  zhSynonyms: [未落成住宅物業]
  mainland: [期房]
  definition: A flat offered for sale before its building is finished.
  definitionZh: 在建築物落成前已推出發售的單位。
  related: [pre-sale-consent, material-date]
- en: material date
  zh: 關鍵日期
  synonyms: [estimated material date]
  zhSynonyms: [預計關鍵日期]
  chapter: 621
  definition: In first-hand home sales, the date on which the development is completed or its land grant conditions are complied with.
  definitionZh: 在一手住宅銷售中，指發展項目落成或批地文件的條件獲符合的日期。
  related: [uncompleted-flat, sales-brochure]
- en: agreement for sale and purchase
  zh: 買賣合約
  abbreviations: [ASP, SPA, S&P]
  synonyms: [sale and purchase agreement]
  zhSynonyms: [正式買賣合約]
  mainland: [房屋买卖合同]
  definition: The contract that binds seller and buyer to transfer a property on stated terms.
  definitionZh: 約束買賣雙方按訂明條款轉讓物業的合約。
  related: [assignment, stamp-duty]
- en: stamp duty
  zh: 印花稅
  abbreviations: [AVD]
  synonyms: [ad valorem stamp duty]
  zhSynonyms: [從價印花稅]
  site: [釐印費, 打釐印, 厘印, 打厘印]
  definition: A tax on documents that sell, transfer or let property.
  definitionZh: 就買賣、轉讓或出租物業的文件徵收的稅項。
  related: [agreement-for-sale-and-purchase, tenancy-agreement]
- en: New Territories
  zh: 新界
  abbreviations: [NT]
  chapter: 121
  definition: The part of Hong Kong outside Hong Kong Island and Kowloon, where special land rules and customs apply.
  definitionZh: 香港島及九龍以外的香港地區，有特別的土地規則及習俗。
  related: [block-government-lease, demarcation-district]
- en: demarcation district
  zh: 丈量約份
  abbreviations: [DD, D.D.]
  definition: A numbered survey district of the New Territories, quoted with the lot number to identify rural land.
  definitionZh: 新界的編號測量分區，與地段號碼並用以識別鄉郊土地。
  related: [lot, block-government-lease]
- en: Block Government Lease
  zh: 集體政府租契
  synonyms: [Block Crown Lease]
  zhSynonyms: [集體官契]
  definition: An early twentieth-century lease covering all the private lots in a New Territories survey district, listed in a schedule.
  definitionZh: 二十世紀初批出的租契，以附表列出並涵蓋新界某丈量約份內所有私人地段。
  related: [old-schedule-lot, demarcation-district]
- en: old schedule lot
  zh: 舊批約地段
  abbreviations: [OSL]
  zhSynonyms: [舊批地段]
  definition: A New Territories lot listed in the schedule to a Block Government Lease.
  definitionZh: 列於集體政府租契附表內的新界地段。
  related: [block-government-lease, new-grant-lot]
- en: new grant lot
  zh: 新批地段
  synonyms: [New Grant]
  zhSynonyms: [新批約地段]
  definition: A New Territories lot granted separately after the Block Government Leases, on its own conditions.
  definitionZh: 在集體政府租契之後另行批出、有本身條款的新界地段。
  related: [old-schedule-lot, government-lease]
- en: agricultural land
  zh: 農地
  synonyms: [agricultural lot, farmland]
  zhSynonyms: [農業用地]
  mainland: [农用地]
  definition: Land leased for farming, on which structures need the Government's approval.
  definitionZh: 批作耕種用途的土地，在其上搭建構築物須經政府批准。
  related: [house-lot, brownfield-site]
- en: house lot
  zh: 屋地
  synonyms: [building lot, building land]
  definition: A New Territories lot whose lease recognises it for a house.
  definitionZh: 地契承認可作建屋用途的新界地段。
  related: [agricultural-land, old-schedule-lot]
- en: small house
  zh: 小型屋宇
  synonyms: [Small House Policy, ding house]
  zhSynonyms: [丁屋, 小型屋宇政策]
  definition: A house of up to three storeys that an eligible male indigenous villager may apply once in his life to build.
  definitionZh: 合資格男性原居村民一生可申請興建一次、不超過三層的屋宇。
  related: [indigenous-villager, new-territories-exempted-house, building-licence]
- en: indigenous villager
  zh: 原居村民
  synonyms: [indigenous inhabitant]
  zhSynonyms: [原居民]
  definition: A person descended through the male line from a resident of a recognised village in 1898.
  definitionZh: 父系源自1898年時認可鄉村居民的人。
  related: [small-house, recognised-village]
- en: village environs
  zh: 鄉村範圍
  abbreviations: [VE]
  zhSynonyms: [認可鄉村範圍]
  definition: The area, generally within 300 feet of the last village house built in a recognised village before the Small House Policy began in 1972, where small house applications are considered.
  definitionZh: 一般指認可鄉村在1972年小型屋宇政策實施前建成的最後一間村屋起計300呎以內、可考慮小型屋宇申請的範圍。
  related: [village-type-development, small-house]
- en: recognised village
  zh: 認可鄉村
  synonyms: [recognized village]
  definition: A village on the Government's approved list for the Small House Policy.
  definitionZh: 列入政府小型屋宇政策核准名冊的鄉村。
  related: [indigenous-villager, village-environs]
- en: Heung Yee Kuk
  zh: 鄉議局
  abbreviations: [HYK]
  synonyms: [the Kuk]
  zhSynonyms: [新界鄉議局]
  definition: The statutory body that advises the Government on New Territories affairs.
  definitionZh: 就新界事務向政府提供意見的法定組織。
  related: [indigenous-villager, new-territories]
- en: tso tong
  zh: 祖堂
  synonyms: [tso, tong, tso/tong land, t'ong]
  zhSynonyms: [祖堂地]
  definition: A customary clan or family institution that holds New Territories land through a registered manager.
  definitionZh: 按傳統習俗由宗族或家族組成，透過註冊司理持有新界土地的組織。
  related: [new-territories, indigenous-villager]
- en: building licence
  zh: 建屋牌照
  synonyms: [free building licence]
  zhSynonyms: [免費建屋牌照]
  definition: A Lands Department licence that allows a house to be built on private agricultural land.
  definitionZh: 地政總署准許在私人農地上建屋的牌照。
  related: [small-house, agricultural-land]
- en: squatter structure
  zh: 寮屋
  synonyms: [squatter hut, surveyed squatter structure]
  zhSynonyms: [已登記寮屋]
  site: [木屋, 鐵皮屋]
  definition: An unauthorised structure on government or private agricultural land. Those surveyed in 1982 are tolerated but carry no title.
  definitionZh: 政府土地或私人農地上的違例構築物；1982年已登記者獲暫准存在，但沒有業權。
  related: [land-clearance, freezing-survey]
- en: permitted burial ground
  zh: 認可殯葬區
  zhSynonyms: [認可葬區]
  definition: Government land set aside for the burial of indigenous villagers.
  definitionZh: 劃作安葬原居村民的政府土地。
  related: [indigenous-villager, fung-shui]
- en: fung shui
  zh: 風水
  synonyms: [feng shui]
  definition: Traditional belief about the siting of buildings and graves, often raised by villagers affected by works.
  definitionZh: 有關建築物及墳墓位置的傳統信念，受工程影響的村民常會提出。
  related: [permitted-burial-ground, ex-gratia-allowance]
- en: Letter B
  zh: 乙種換地權益書
  synonyms: [land exchange entitlement]
  zhSynonyms: [換地權益書]
  definition: A transferable right to future building land, issued until 1983 in place of cash for New Territories land taken.
  definitionZh: "1983年或之前為代替現金補償而就新界土地發出的可轉讓權益，可於日後換取建築用地。"
  related: [land-exchange, land-resumption]
- en: property valuation
  zh: 物業估價
  synonyms: [valuation, appraisal]
  zhSynonyms: [物業估值, 估價]
  mainland: [房地产估价]
  definition: A professional opinion of the value of an interest in property at a given date.
  definitionZh: 就物業權益在某日期的價值提出的專業意見。
  related: [market-value, comparison-method, general-practice-surveyor]
- en: market value
  zh: 市值
  abbreviations: [MV, OMV]
  synonyms: [open market value]
  zhSynonyms: [市場價值, 公開市場價值]
  definition: The price expected between a willing buyer and a willing seller dealing at arm's length after proper marketing.
  definitionZh: 經適當推銷後，自願買賣雙方在公平交易中預期達成的價格。
  related: [property-valuation, market-rent]
- en: market rent
  zh: 市值租金
  synonyms: [open market rent]
  zhSynonyms: [市場租金]
  definition: The rent at which a property would be let on usual terms in the open market.
  definitionZh: 物業按一般條款在公開市場出租可得的租金。
  related: [market-value, yield]
- en: existing use value
  zh: 現有用途價值
  abbreviations: [EUV]
  definition: The value of a property as it stands, ignoring any prospect of redevelopment.
  definitionZh: 物業按現狀計算、不計重建潛力的價值。
  related: [redevelopment-value, compulsory-sale]
- en: redevelopment value
  zh: 重建價值
  abbreviations: [RDV]
  zhSynonyms: [重新發展價值]
  definition: The value of a lot as a site for the best development permitted on it.
  definitionZh: 地段作為地盤進行最佳准許發展的價值。
  related: [existing-use-value, residual-method]
- en: gross development value
  zh: 發展總值
  abbreviations: [GDV]
  zhSynonyms: [總發展價值]
  mainland: [总货值]
  definition: The expected market value of a development once it is complete.
  definitionZh: 發展項目落成後的預計市值。
  related: [residual-method, developers-profit]
- en: accommodation value
  zh: 樓面地價
  abbreviations: [AV]
  zhSynonyms: [每呎樓面地價]
  site: [麵粉價]
  definition: Land price divided by the permitted gross floor area.
  definitionZh: 地價除以准許總樓面面積所得的數值。
  related: [land-premium, gross-floor-area]
- en: residual method
  zh: 剩餘估值法
  synonyms: [residual valuation]
  zhSynonyms: [餘值法]
  mainland: [假设开发法, 剩余法]
  definition: Valuing land by deducting construction cost, fees, finance and profit from the completed value.
  definitionZh: 從落成後價值扣除建築成本、專業費用、利息及利潤，以得出地價的方法。
  related: [gross-development-value, developers-profit]
- en: comparison method
  zh: 比較法
  synonyms: [direct comparison method, market approach, comparables]
  zhSynonyms: [直接比較法]
  mainland: [市场比较法]
  definition: Valuing a property from prices of similar ones, adjusted for time, location, size and quality.
  definitionZh: 參考同類物業的成交價，並按時間、位置、面積及質素調整的估價方法。
  related: [market-value, investment-method]
- en: investment method
  zh: 投資法
  synonyms: [income approach, income capitalisation]
  zhSynonyms: [收入資本化法]
  mainland: [收益法]
  definition: Valuing a property by capitalising its rental income at a market yield.
  definitionZh: 按市場回報率把租金收入資本化的估價方法。
  related: [yield, discounted-cash-flow]
- en: depreciated replacement cost
  zh: 折舊重置成本
  abbreviations: [DRC]
  synonyms: [cost approach]
  mainland: [成本法]
  definition: Land value plus the cost of an equivalent building less depreciation, used for property that is rarely sold.
  definitionZh: 地價加上同等建築物的建造成本再扣除折舊，用於甚少成交的物業。
  related: [property-valuation, reinstatement-cost-assessment]
- en: discounted cash flow
  zh: 現金流量折現法
  abbreviations: [DCF]
  zhSynonyms: [貼現現金流]
  definition: A method that converts future income and spending to present value at a chosen discount rate.
  definitionZh: 按選定的折現率把未來收支換算為現值的方法。
  related: [investment-method, life-cycle-costing]
- en: yield
  zh: 回報率
  synonyms: [rental yield, capitalisation rate, cap rate]
  zhSynonyms: [租金回報率, 資本化率]
  mainland: [收益率]
  definition: Annual rental income as a percentage of a property's capital value.
  definitionZh: 全年租金收入佔物業資本價值的百分率。
  related: [investment-method, market-rent]
- en: marriage value
  zh: 合併價值
  synonyms: [synergistic value]
  zhSynonyms: [結合價值]
  definition: The extra value created by combining two or more sites or interests.
  definitionZh: 把兩個或以上地盤或權益合併而產生的額外價值。
  related: [redevelopment-value, hope-value]
- en: hope value
  zh: 期望價值
  definition: The part of a price that reflects the chance of a more valuable use being permitted later.
  definitionZh: 價格中反映日後可能獲准作更高價值用途的部分。
  related: [market-value, marriage-value]
- en: before and after valuation
  zh: 修訂前後估值法
  synonyms: [before value, after value]
  definition: Assessing a premium as the difference between land values under the existing and the modified lease conditions.
  definitionZh: 以土地在現有及經修訂地契條款下的價值差額評估補地價的方法。
  related: [land-premium, lease-modification]
- en: developer's profit
  zh: 發展商利潤
  mainland: [开发利润]
  definition: The return for risk and effort that a developer requires, deducted in a residual valuation.
  definitionZh: 發展商就風險及投入所要求的回報，在剩餘估值中予以扣除。
  related: [residual-method, gross-development-value]
- en: general practice surveyor
  zh: 產業測量師
  synonyms: [estate surveyor, valuer, GP surveyor]
  zhSynonyms: [估價師]
  mainland: [房地产估价师]
  definition: A surveyor who specialises in valuation, land administration and property dealings.
  definitionZh: 專門從事估價、土地行政及物業交易的測量師。
  related: [property-valuation, land-premium]
- en: encroachment
  zh: 侵佔
  zhSynonyms: [越界, 侵佔土地]
  definition: The extension of a building, fence or use beyond the lot boundary onto other land.
  definitionZh: 建築物、圍欄或用途超出地段界線而佔用其他土地。
  related: [adverse-possession, lot]
- en: development parameters
  zh: 發展參數
  mainland: [规划指标]
  definition: The key figures for a scheme, such as site area, plot ratio, floor area, height and number of flats.
  definitionZh: 發展計劃的主要數據，例如地盤面積、地積比率、樓面面積、高度及單位數目。
  related: [planning-brief, plot-ratio]
- en: coastal protection area
  zh: 海岸保護區
  abbreviations: [CPA]
  zhSynonyms: [海濱保護區]
  definition: A zone that conserves natural coastline, with a general presumption against development.
  definitionZh: 保育天然海岸線的地帶，一般推定不宜進行發展。
  related: [conservation-area, zoning]
- en: pond filling
  zh: 填塘
  synonyms: [filling of pond]
  definition: Filling a fish pond with soil or other material, which needs planning permission in many rural zones.
  definitionZh: 以泥土或其他物料填平魚塘；在不少鄉郊地帶須先取得規劃許可。
  related: [unauthorized-development, reinstatement-notice]
- en: Railways Ordinance
  zh: 鐵路條例
  synonyms: [Cap. 519]
  definition: The Ordinance (Cap. 519) under which railway schemes are gazetted and authorised, land is resumed and compensation is paid.
  definitionZh: 據以刊憲及批准鐵路方案、收回土地和支付補償的條例，即香港法例第519章。
  related: [gazettal, land-resumption]
- en: rural committee
  zh: 鄉事委員會
  zhSynonyms: [鄉委會, 鄉事會]
  definition: A body of village representatives for one New Territories area, commonly consulted on local works.
  definitionZh: 由新界某區鄉郊代表組成的組織，當局常就區內工程諮詢其意見。
  related: [heung-yee-kuk, public-consultation]
- en: price list
  zh: 價單
  chapter: 621
  definition: The published list of prices and payment terms for first-hand homes on offer.
  definitionZh: 列明發售的一手住宅售價及付款條款的公開文件。
  related: [sales-brochure, saleable-area]
- en: first-hand residential property
  zh: 一手住宅物業
  zhSynonyms: [一手樓]
  site: [新盤]
  mainland: [一手房]
  definition: A home sold for the first time by its developer, under rules on brochures, price lists and show flats.
  definitionZh: 由發展商首次出售的住宅，其售樓說明書、價單及示範單位均受規管。
  related: [sales-brochure, price-list]
- en: net present value
  zh: 淨現值
  abbreviations: [NPV]
  definition: The discounted value of a project's income less the discounted value of its costs.
  definitionZh: 項目收入的折現值減去成本的折現值。
  related: [discounted-cash-flow, internal-rate-of-return]
- en: internal rate of return
  zh: 內部回報率
  abbreviations: [IRR]
  mainland: [内部收益率]
  definition: The discount rate at which a project's net present value is zero.
  definitionZh: 使項目淨現值等於零的折現率。
  related: [net-present-value, discounted-cash-flow]
- en: consent to assign
  zh: 轉讓同意書
  definition: The Director of Lands' permission to transfer completed units before the certificate of compliance is issued.
  definitionZh: 地政總署署長准許在合格證明書發出前轉讓已落成單位的同意書。
  related: [pre-sale-consent, certificate-of-compliance]
- en: tun fu
  zh: 躉符
  synonyms: [tun fu ceremony]
  zhSynonyms: [躉符儀式]
  definition: A village ceremony held before works begin, to avert harm believed to follow from disturbing fung shui.
  definitionZh: 鄉村在動工前舉行的儀式，以化解相信因風水受干擾而帶來的不利影響。
  related: [fung-shui, ex-gratia-allowance]
- en: land supply
  zh: 土地供應
  definition: The land made available for development through rezoning, resumption, reclamation and redevelopment.
  definitionZh: 透過改劃、收地、填海及重建提供作發展的土地。
  related: [land-sale-programme, new-development-area]
- en: District Council
  zh: 區議會
  abbreviations: [DC]
  definition: A district advisory body that the Government consults on local plans and works.
  definitionZh: 政府就地區規劃及工程徵詢意見的地區諮詢組織。
  related: [public-consultation, rural-committee]
- en: Director of Lands
  zh: 地政總署署長
  definition: The head of the Lands Department, who gives approvals and consents under government leases.
  definitionZh: 地政總署的首長，負責根據政府租契給予批准及同意。
  related: [lands-department, lease-conditions]
- en: landlord
  zh: 業主
  synonyms: [lessor]
  zhSynonyms: [出租人]
  mainland: [房东]
  definition: The person who lets property to a tenant.
  definitionZh: 把物業租予租客的人。
  related: [tenant, tenancy-agreement]
- en: tenant
  zh: 租客
  synonyms: [lessee]
  zhSynonyms: [租戶, 承租人]
  chapter: 545
  definition: A person who occupies property under a tenancy in return for rent.
  definitionZh: 根據租約繳付租金以佔用物業的人。
  related: [landlord, tenancy-agreement]
- en: rent
  zh: 租金
  synonyms: [rental]
  definition: The periodic payment that a tenant makes for the use of land or premises.
  definitionZh: 租客為使用土地或處所而定期繳付的款項。
  related: [market-rent, tenancy-agreement]
- en: title
  zh: 業權
  synonyms: [land title, ownership]
  zhSynonyms: [土地業權]
  mainland: [产权]
  definition: Legal ownership of land or a unit, proved by the documents through which it has passed.
  definitionZh: 對土地或單位的法律擁有權，以歷次轉易的文件證明。
  related: [title-deed, land-search]
- en: leasehold
  zh: 租賃業權
  synonyms: [leasehold land]
  definition: Ownership of land for a term of years under a lease, the way in which almost all private land in Hong Kong is held.
  definitionZh: 根據租契在一定年期內擁有土地；香港幾乎所有私人土地均以此方式持有。
  related: [government-lease, lease-term]
- en: conveyancing
  zh: 物業轉易
  zhSynonyms: [樓宇買賣手續]
  definition: The legal work of checking title and transferring property from seller to buyer.
  definitionZh: 查核業權並把物業由賣方轉予買方的法律工作。
  related: [assignment, title-deed]
- en: preliminary agreement for sale and purchase
  zh: 臨時買賣合約
  abbreviations: [PASP]
  synonyms: [provisional agreement for sale and purchase]
  zhSynonyms: [臨約]
  chapter: 621
  definition: The first binding agreement for a property sale, signed with an initial deposit before the formal agreement.
  definitionZh: 物業買賣中首份具約束力的合約，在正式合約之前簽署，同時支付臨時訂金。
  related: [agreement-for-sale-and-purchase, stamp-duty]
- en: lettable area
  zh: 可出租面積
  abbreviations: [LFA]
  synonyms: [lettable floor area]
  zhSynonyms: [出租面積]
  mainland: [可租赁面积]
  definition: The floor area on which rent is charged for an office or shop.
  definitionZh: 寫字樓或商舖據以計算租金的樓面面積。
  related: [saleable-area, market-rent]
- en: efficiency ratio
  zh: 實用率
  mainland: [得房率]
  definition: Saleable or usable area as a percentage of the gross area of a unit or building.
  definitionZh: 單位或建築物的實用面積佔建築面積的百分率。
  related: [saleable-area, gross-floor-area]
- en: development
  zh: 發展
  synonyms: [property development]
  zhSynonyms: [物業發展, 發展項目]
  mainland: [开发]
  chapter: 131
  definition: In planning law, carrying out building, engineering, mining or other operations on land, or making a material change in its use.
  definitionZh: 在規劃法例中，指在土地上進行建築、工程、採礦或其他作業，或實質改變其用途。
  related: [planning-permission, unauthorized-development]
- en: mixed-use development
  zh: 混合用途發展
  synonyms: [mixed use]
  definition: A development that combines uses such as homes, shops and offices on one site.
  definitionZh: 在同一地盤結合住宅、商舖及辦公室等用途的發展。
  related: [zoning, comprehensive-development-area]
- en: commercial zone
  zh: 商業地帶
  synonyms: [C zone]
  zhSynonyms: [商業用地]
  definition: A zone for offices, shops, hotels and similar business uses.
  definitionZh: 供辦公室、商店、酒店及類似商業用途使用的地帶。
  related: [zoning, residential-zone]
- en: industrial zone
  zh: 工業地帶
  synonyms: [I zone]
  zhSynonyms: [工業用地]
  definition: A zone for manufacturing, storage and related uses.
  definitionZh: 供製造、貯物及相關用途使用的地帶。
  related: [zoning, revitalisation-of-industrial-buildings]
- en: agriculture zone
  zh: 農業地帶
  abbreviations: [AGR]
  definition: A zone that retains good farmland and fish ponds, and fallow land that could be farmed again.
  definitionZh: 保存良好農地、魚塘及具復耕潛力的休耕農地的地帶。
  related: [agricultural-land, zoning]
- en: Metro Planning Committee
  zh: 都會規劃小組委員會
  abbreviations: [MPC]
  definition: The Town Planning Board committee that considers applications and plan amendments for the main urban area.
  definitionZh: 城市規劃委員會轄下審議都會區規劃申請及圖則修訂的小組委員會。
  related: [town-planning-board, section-16-application]
- en: Rural and New Town Planning Committee
  zh: 鄉郊及新市鎮規劃小組委員會
  abbreviations: [RNTPC]
  definition: The Town Planning Board committee that considers applications and plan amendments for rural areas and most new towns.
  definitionZh: 城市規劃委員會轄下審議鄉郊及大部分新市鎮規劃申請及圖則修訂的小組委員會。
  related: [town-planning-board, metro-planning-committee]
- en: ding right
  zh: 丁權
  synonyms: [small house right]
  definition: The eligibility of a male indigenous villager to apply once in his life to build a small house.
  definitionZh: 男性原居村民一生可申請興建一間小型屋宇的資格。
  related: [small-house, indigenous-villager]
- en: village representative
  zh: 村代表
  abbreviations: [VR]
  synonyms: [village head]
  site: [村長]
  definition: A person elected to represent a New Territories village, often the first contact for works nearby.
  definitionZh: 經選舉產生的新界鄉村代表，往往是鄰近工程的首要聯絡人。
  related: [rural-committee, recognised-village]
- en: government land licence
  zh: 政府土地牌照
  abbreviations: [GLL]
  synonyms: [Crown land licence]
  definition: A revocable permission to occupy government land for a stated purpose, giving no title.
  definitionZh: 准許為指明用途佔用政府土地的牌照，可予取消，亦不賦予業權。
  related: [government-land, short-term-tenancy]
- en: Roads (Works, Use and Compensation) Ordinance
  zh: 道路（工程、使用及補償）條例
  synonyms: [Cap. 370, Roads Ordinance]
  definition: The Ordinance (Cap. 370) under which road schemes are gazetted and authorised, land is resumed and compensation is paid.
  definitionZh: 據以刊憲及批准道路計劃、收回土地和支付補償的條例，即香港法例第370章。
  related: [gazettal, land-resumption]
- en: Foreshore and Sea-bed (Reclamations) Ordinance
  zh: 前濱及海床（填海工程）條例
  abbreviations: [FSRO]
  synonyms: [Cap. 127]
  definition: The Ordinance (Cap. 127) under which reclamation and other works over the foreshore and seabed are gazetted and authorised.
  definitionZh: 據以刊憲及批准在前濱及海床進行填海和其他工程的條例，即香港法例第127章。
  related: [reclamation, gazettal]
- en: judicial review
  zh: 司法覆核
  abbreviations: [JR]
  mainland: [司法审查]
  definition: A court's review of whether a public body's decision, such as a plan approval, was lawfully made.
  definitionZh: 法院審查公共機構的決定是否合法作出的程序，例如核准圖則的決定。
  related: [town-planning-board, litigation]
- en: private housing
  zh: 私人房屋
  synonyms: [private residential development]
  zhSynonyms: [私營房屋, 私人住宅]
  site: [私樓]
  mainland: [商品房]
  definition: Homes built by private developers and sold or let at market prices.
  definitionZh: 由私人發展商興建，並按市價出售或出租的住宅。
  related: [public-rental-housing, first-hand-residential-property]
- en: land
  zh: 土地
  definition: Ground with the rights that go with it; almost all land in Hong Kong is held from the Government on lease.
  definitionZh: 地面及其附帶的權益；香港絕大部分土地均由政府以租契形式批出。
  related: [lot, land-premium, government-land]
- en: property
  zh: 物業
  synonyms: [real estate]
  zhSynonyms: [房地產, 地產]
  definition: Land and buildings that can be owned, let or sold.
  definitionZh: 可擁有、出租或出售的土地及樓宇。
  related: [property-valuation, property-manager, property-management-services-authority]
- en: housing
  zh: 房屋
  zhSynonyms: [住屋]
  mainland: [住房]
  definition: Homes of all kinds, whether public rental, subsidised or private.
  definitionZh: 各類居所，包括公共租住、資助及私人房屋。
  related: [public-rental-housing, housing-authority, transitional-housing]
- en: boundary
  zh: 界線
  zhSynonyms: [邊界]
  definition: The line that separates one lot or site from the next.
  definitionZh: 分隔相鄰地段或地盤的線。
  related: [land-boundary-survey, land-boundary-plan, boundary-mark]
- en: infrastructure
  zh: 基礎設施
  zhSynonyms: [基建]
  definition: The roads, railways, drains, water mains and utilities on which development depends.
  definitionZh: 發展所依賴的道路、鐵路、渠道、水管及公用設施。
  related: [public-works, reclamation, road]
- en: conservation
  zh: 保育
  mainland: [保护]
  definition: Protecting historic buildings or natural habitats from loss and harmful change.
  definitionZh: 保護歷史建築或自然生境，免其消失或受到破壞。
  related: [conservation-area, agriculture-fisheries-and-conservation-department]
